/** `romanisation` is null when `text` is in Latin letters already. */
export type PhraseForm = { language: string; text: string; romanisation: string | null };

function buildForms(
  romanisation: string | null,
  textByLanguage: Record<string, string>,
): PhraseForm[] {
  return Object.entries(textByLanguage).map(([language, text]) => ({
    language,
    text,
    romanisation,
  }));
}

function buildTibetanForms(romanisation: string, tibetan: string, mongolian: string): PhraseForm[] {
  return buildForms(romanisation, { bo: tibetan, dz: tibetan, mn: mongolian });
}

/**
 * The written forms of each phrase, by the id that sessions store. A phrase belongs to each
 * tradition in whose language it has a form, and the first such phrase is that tradition's default.
 */
export const BUNDLED_PHRASES = {
  buddho: buildForms("Buddho", { th: "พุทโธ", lo: "ພຸດໂທ", km: "ពុទ្ធោ", my: "ဗုဒ္ဓေါ", si: "බුද්ධෝ" }),
  araham: buildForms("Arahaṃ", { th: "อะระหัง", lo: "ອະຣະຫັງ", km: "អរហំ", my: "အရဟံ", si: "අරහං" }),
  refuge: buildForms("Buddhaṃ saraṇaṃ gacchāmi", {
    th: "พุทธัง สะระณัง คัจฉามิ",
    lo: "ພຸດທັງ ສະຣະນັງ ຄັດສາມິ",
    km: "ពុទ្ធំ សរណំ គច្ឆាមិ",
    my: "ဗုဒ္ဓံ သရဏံ ဂစ္ဆာမိ",
    si: "බුද්ධං සරණං ගච්ඡාමි",
  }),
  metta: buildForms("Sabbe sattā sukhitā hontu", {
    th: "สัพเพ สัตตา สุขิตา โหนตุ",
    lo: "ສັບເພ ສັດຕາ ສຸຂິຕາ ໂຫນຕຸ",
    km: "សព្វេ សត្តា សុខិតា ហោន្តុ",
    my: "သဗ္ဗေ သတ္တာ သုခိတာ ဟောန္တု",
    si: "සබ්බේ සත්තා සුඛිතා හොන්තු",
  }),
  anicca: buildForms("Aniccaṃ dukkhaṃ anattā", {
    th: "อนิจจัง ทุกขัง อนัตตา",
    lo: "ອະນິດຈັງ ທຸກຂັງ ອະນັດຕາ",
    km: "អនិច្ចំ ទុក្ខំ អនត្តា",
    my: "အနိစ္စံ ဒုက္ခံ အနတ္တာ",
    si: "අනිච්චං දුක්ඛං අනත්තා",
  }),
  amitabha: [
    ...buildForms("Nāmó Ēmítuófó", { "zh-Hant": "南無阿彌陀佛", "zh-Hans": "南无阿弥陀佛" }),
    ...buildForms("Namu Amitabul", { ko: "나무아미타불" }),
    ...buildForms("Namu Amida Butsu", { ja: "南無阿弥陀仏" }),
    ...buildForms(null, { vi: "Nam mô A Di Đà Phật" }),
  ],
  avalokiteshvara: [
    ...buildForms("Nāmó Guānshìyīn Púsà", {
      "zh-Hant": "南無觀世音菩薩",
      "zh-Hans": "南无观世音菩萨",
    }),
    ...buildForms("Namu Gwanseeum Bosal", { ko: "나무관세음보살" }),
    ...buildForms("Namu Kanzeon Bosatsu", { ja: "南無観世音菩薩" }),
    ...buildForms(null, { vi: "Nam mô Quán Thế Âm Bồ Tát" }),
  ],
  shakyamuni: [
    ...buildForms("Nāmó Běnshī Shìjiāmóuní Fó", {
      "zh-Hant": "南無本師釋迦牟尼佛",
      "zh-Hans": "南无本师释迦牟尼佛",
    }),
    ...buildForms("Namu Seokgamonibul", { ko: "나무석가모니불" }),
    ...buildForms("Namu Shakamuni Butsu", { ja: "南無釈迦牟尼仏" }),
    ...buildForms(null, { vi: "Nam mô Bổn Sư Thích Ca Mâu Ni Phật" }),
  ],
  kshitigarbha: [
    ...buildForms("Nāmó Dìzàngwáng Púsà", {
      "zh-Hant": "南無地藏王菩薩",
      "zh-Hans": "南无地藏王菩萨",
    }),
    ...buildForms("Namu Jijang Bosal", { ko: "나무지장보살" }),
    ...buildForms("Namu Jizō Bosatsu", { ja: "南無地蔵菩薩" }),
    ...buildForms(null, { vi: "Nam mô Địa Tạng Vương Bồ Tát" }),
  ],
  daimoku: buildForms("Namu Myōhō Renge Kyō", { ja: "南無妙法蓮華経" }),
  mani: [
    ...buildTibetanForms("Oṃ maṇi padme hūṃ", "ཨོཾ་མ་ཎི་པདྨེ་ཧཱུྃ།", "Ум мани бадмэ хум"),
    ...buildForms("Ǎn mání bāmī hōng", { "zh-Hant": "唵嘛呢叭咪吽", "zh-Hans": "唵嘛呢叭咪吽" }),
    ...buildForms("Om mani banme hum", { ko: "옴 마니 반메 훔" }),
    ...buildForms(null, { vi: "Án ma ni bát di hồng" }),
  ],
  tara: buildTibetanForms(
    "Oṃ tāre tuttāre ture svāhā",
    "ཨོཾ་ཏཱ་རེ་ཏུཏྟཱ་རེ་ཏུ་རེ་སྭཱ་ཧཱ།",
    "Ум дарэ дүдарэ дүрэ суха",
  ),
  "vajra-guru": buildTibetanForms(
    "Oṃ āḥ hūṃ vajra guru padma siddhi hūṃ",
    "ཨོཾ་ཨཱཿཧཱུྃ་བཛྲ་གུ་རུ་པདྨ་སིདྡྷི་ཧཱུྃ།",
    "Ум а хум базар гүрү бадма сидди хум",
  ),
  vajrasattva: buildTibetanForms("Oṃ vajrasattva hūṃ", "ཨོཾ་བཛྲ་སཏྭ་ཧཱུྃ།", "Ум базарсада хум"),
  muni: buildTibetanForms(
    "Oṃ mune mune mahāmunaye svāhā",
    "ཨོཾ་མུ་ནེ་མུ་ནེ་མ་ཧཱ་མུ་ན་ཡེ་སྭཱ་ཧཱ།",
    "Ум муни муни маха муние суха",
  ),
};

export type BundledPhraseId = keyof typeof BUNDLED_PHRASES;

export const BUNDLED_PHRASE_IDS = Object.keys(BUNDLED_PHRASES) as BundledPhraseId[];
