/** `MAX_DISPLAY_NAME_LENGTH` characters with no break opportunity. */
export const LONG_DISPLAY_NAME = 'Wolfeschlegelsteinhausenberger';

export const CJK_DISPLAY_NAME = '週末はいつも公園で過ごしている三人家族';
export const THAI_DISPLAY_NAME = 'ครอบครัวนักเดินทางตัวน้อย';
export const ARABIC_DISPLAY_NAME = 'عائلة المستكشفين الصغار';

/** 60 characters, the limit of a trip's and of a group's title. */
export const LONG_TITLE = 'Grandma’s eightieth birthday with all the cousins, Llandudno';

export const LONG_PLACE_NAMES = [
  'The Royal Botanic Gardens Children’s Adventure Playground and Woodland Discovery Trail (North Entrance)',
  'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  '国営昭和記念公園こどもの森わんぱくゆうぐ広場',
  'พิพิธภัณฑ์เด็กกรุงเทพมหานครแห่งที่หนึ่ง',
  'متحف الأطفال الوطني للعلوم والاستكشاف',
];

export const LONG_NOTE =
  'Park behind the library, because the main car park fills by ten. Bring two towels each, coins for the lockers, ' +
  'and the booking reference. The side gate is step-free, but it is locked at lunchtime, so ring the bell and wait.';

export const MULTILINGUAL_TEXTS = [
  '雨の日でも一日中遊べました。授乳室とおむつ替え台は二階の奥にあります。',
  'ลูกชอบมากค่ะมีที่จอดรถเข็นและห้องให้นมสะอาดแนะนำให้ไปตอนเช้า',
  'المكان هادئ في الصباح، وتوجد غرفة لتغيير الحفاضات قرب المدخل.',
];
