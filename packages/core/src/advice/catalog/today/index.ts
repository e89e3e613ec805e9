import type { SentenceCatalog } from '../../../sentences';
import de from './de.json';
import bari from './dialects/bari.json';
import bologna from './dialects/bologna.json';
import cagliari from './dialects/cagliari.json';
import firenze from './dialects/firenze.json';
import genova from './dialects/genova.json';
import milano from './dialects/milano.json';
import napoli from './dialects/napoli.json';
import palermo from './dialects/palermo.json';
import roma from './dialects/roma.json';
import torino from './dialects/torino.json';
import trieste from './dialects/trieste.json';
import venezia from './dialects/venezia.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type AdviceSentenceKey = keyof typeof it;

export const TODAY_CATALOG: SentenceCatalog<AdviceSentenceKey> = {
  languages: { it, en, de, fr, es },
  dialects: {
    bari,
    bologna,
    cagliari,
    firenze,
    genova,
    milano,
    napoli,
    palermo,
    roma,
    torino,
    trieste,
    venezia,
  },
};
