const TITLE =
  /^(?:just a moment|one moment|attention required|access denied|access to this page has been denied|are you a (?:robot|human)|checking (?:your browser|if)|(?:human|bot|security) (?:verification|check)|verif(?:y|ying) (?:that )?you|making sure you|please wait|pardon our interruption|client challenge|robot challenge|ddos-guard|.*security checkpoint|captcha)/i;
const WORDING =
  /checking your browser|enable javascript and cookies|(?:verif|confirm|prove)\w* (?:that )?you(?: are|['’]re) (?:a )?human|(?:are|['’]re) not a (?:ro)?bot|unusual traffic|challenge-platform\/h|captcha-delivery|px-captcha|_Incapsula_Resource|awswaf/i;

/** Whether a page with hardly any text is a test for robots, served in place of the real one. */
export const isBotCheck = (title, html = '') => TITLE.test(title) || WORDING.test(html);
