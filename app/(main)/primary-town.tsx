export { PrimaryTownRedirect as default } from '@/features/widget/PrimaryTownRedirect';
