export const LEADING_ROMAN_NUMERAL_PATTERN = /^(?:[Ⅰ-Ⅴ]|[IV]{1,3}\b)/;

/** Both pieces in the required piece's cell: 2/風紋. */
export const NUMBER_AND_SLASH_PATTERN = /^[1-5IV]{1,3}\/./;

/** Both pieces in the free piece's cell: 2:風紋, but not 3/4拍子. */
export const NUMBER_AND_TITLE_PATTERN = /^[1-5IV]{1,3}[/:]\D/;

/** The label before or after a person: 作曲：, arr., （編）. */
export const CREDIT_LABEL_PATTERN = /^\s?(?:[作編]曲者?[\s:：]?|arr\.)|[\s(（]?(?:[作編]曲|編)[)）]?\s?$/gi;

export const CREDIT_SEPARATOR_PATTERN = /[/／]|\s(?=arr\.|編曲[:：])/i;
export const BRACKETED_ARRANGER_PATTERN = /[(（]([^()（）]{3,})[)）]$/;
export const TITLE_AND_BRACKETS_PATTERN = /^(.+)[(（]([^()（）]+)[)）]$/;
export const REQUIRED_PIECE_LABEL_PATTERN = /^[[【(（]課(?:題曲)?[\]】)）]\s?/;
export const FREE_PIECE_LABEL_PATTERN = /[[【(（]自(?:由曲)?[\]】)）]|自由曲[:：]?/;

/** Brackets at the end of a title that hold no composer: (1947年版), (抜粋). */
export const TITLE_REMARK_PATTERN = /[0-9０-９Ⅰ-Ⅻ](?!世)|版|抜粋|より|から|楽章|ため|による|初演|不明/;

/** Captures the numeral and the title of 課題曲Ⅲ 行進曲「春」. */
export const LEADING_NUMBER_PATTERN =
  /^(?:課題曲|課)?\s?([[(（]?(?:[Ⅰ-Ⅴ①-⑤]|(?:IV|V|I{1,3}|[1-5１-５])(?![A-Za-z0-9０-９つ]))[\])）]?)[\s.．:：/／・,、]*(.*)$/;
