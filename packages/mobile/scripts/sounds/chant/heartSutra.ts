/*
 * Xuanzang's Heart Sutra in its Korean reading, in Revised Romanisation, one breath to a line.
 * A syllable marked ^ is sung above the reciting tone, and one marked _ below it.
 */

export const TITLE = "ma_ ha ban ya ba^ ra^ mil da sim gyeong_";

const MANTRA = "a_ je a_ je ba ra a^ je^ ba^ ra^ seung a je mo ji sa ba_ ha_";

export const LINES = [
  "gwan_ ja jae bo sal haeng sim ban^ ya^ ba ra mil da si",
  "jo_ gyeon o on gae^ gong^ do il che go aek_",
  "sa_ ri ja saek bul i gong gong^ bul^ i saek",
  "saek_ jeuk si gong gong jeuk si saek su^ sang^ haeng sik yeok bu yeo si_",
  "sa_ ri ja si je beop^ gong^ sang",
  "bul_ saeng bul myeol bul^ gu^ bu jeong bu jeung bul gam_",
  "si_ go gong jung mu saek mu^ su^ sang haeng sik",
  "mu_ an i bi seol sin ui mu^ saek^ seong hyang mi chok beop",
  "mu_ an gye nae^ ji^ mu ui sik gye_",
  "mu_ mu myeong yeok mu mu myeong jin nae^ ji^ mu no sa yeok mu no sa jin",
  "mu_ go jip myeol do mu^ ji^ yeok mu deuk_",
  "i_ mu so deuk go bo^ ri^ sal ta ui ban ya ba ra mil da go",
  "sim_ mu ga ae mu ga ae go mu^ yu^ gong po",
  "wol_ li jeon do mong^ sang^ gu gyeong yeol ban_",
  "sam_ se je bul ui ban^ ya^ ba ra mil da go",
  "deuk_ a nyok da ra sam^ myak^ sam bo ri_",
  "go_ ji ban ya ba ra mil da si^ dae^ sin ju si dae myeong ju",
  "si_ mu sang ju si^ mu^ deung deung ju",
  "neung_ je il che go jin^ sil^ bul heo_",
  "go_ seol ban ya ba ra mil da ju jeuk^ seol^ ju wal",
  MANTRA,
  MANTRA,
  MANTRA,
];
