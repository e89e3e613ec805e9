import type { Place } from '@copriti/core/places';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { SiteList } from '../mountain/SiteList';

interface SkiAreaChooserProps {
  onSelect: (skiArea: Place) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function SkiAreaChooser({ onSelect, onClose }: SkiAreaChooserProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectSkiArea(skiArea: Place): void {
    onClose();
    onSelect(skiArea);
  }

  return (
    <Sheet title={t('snow.skiAreas')} onClose={onClose} isFullHeight>
      <SearchField placeholder={t('snow.search')} query={query} onChangeQuery={setQuery} />
      <SiteList query={query} kinds={['skiArea']} onSelect={selectSkiArea} />
    </Sheet>
  );
}
