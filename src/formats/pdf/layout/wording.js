// What the words at the ends of a line say about how it joins its neighbours.

export const startsInLowerCase = (text) => /^\p{Ll}(?![.)] )/u.test(text);

export const endsSentence = (text) => /[.!?:…][”’"')\]]*$/.test(text.slice(-4));

export const runsOn = (above, line) => startsInLowerCase(line.text) && !endsSentence(above.text);

export const BULLET = /^[•·∙⋅‣⁃■-◿☐-☒✀-➿]+ ?/;

export const LIST_LABEL = /^(?:[-–*+]|\[\d+\]|\(?(?:\d{1,3}|[a-z]|[ivx]+)[.)]) /;
