import { wordSet } from './words.js';

/** Something always follows these: Dr. Alder, e.g. Paris. */
export const LEADING = wordSet(`
  Mr Mrs Ms Mx Messrs Mme Mlle Dr Drs Prof Rev Fr Msgr Hon Pres Gov Sen Sens Rep Reps Amb Atty Gen
  Col Maj Capt Lt Sgt Cpl Pvt Adm Cmdr Brig Supt Det Insp Mt Ft Rt
  e.g i.e E.g I.e cf Cf viz vs Vs v approx
`);

/** Abbreviations only before a number. Elsewhere most are ordinary words: "He said no." */
export const NUMBERING = wordSet(`
  no nos n° fig figs eq eqs p pp vol vols ch chap sec art para ed op ref tab ver ext est ca c rs
  jan feb mar apr jun jul aug sep sept oct nov dec
`);

/** These may also close a sentence, so the word after them decides. */
export const TRAILING = wordSet(`
  etc al inc ltd co corp bros jr sr esq st ave blvd rd dept univ assn govt ph.d lb lbs oz ft
  jan feb apr aug sept oct nov dec calif fla
`);

/** Words that often open a sentence and rarely continue a name. */
export const OPENERS = wordSet(`
  A An The This That These Those There Here It Its He She They We You I His Her Their Our My Your
  And But Or So Yet If When While Where What Why How Who Which Then Now Still Also However Meanwhile
  In On At For From With As By To After Before Since Although Though Because Despite During Once
  Some Many Most All Each Every Both No Not Nobody Nothing Everyone One Other Others Such Even Only
  Is Are Was Were Do Does Did Can Could Would Should Have Has Had Please Let Today Later Instead
`);
