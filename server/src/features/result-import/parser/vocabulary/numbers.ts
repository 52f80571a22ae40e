/** 10:30, 10:30〜10:42, (55名), 87.5点. */
export const TIME_OR_COUNT_PATTERN =
  /^\(?(?:\d{1,2}[:時]\d{2}(?::\d{2}|分)?[~〜-]?){1,2}\)?$|^\(?\d+(?:\.\d+)?[名人点]?\)?$|^[~〜]$/;

/** Captures the digits of 12, No.12, 12番, (12), A-12 and A12. with its period. */
export const ORDER_PATTERN = /^(?:no\.?|\(|[A-Z小中高大職般]{1,2}-|[A-Z](?=\d+\.))?(\d{1,4})(?:番|\.0*|[):])?$/i;

export const NUMERAL_PUNCTUATION_PATTERN = /^[[(]|(?:[\])]|\.0*)$/g;
export const BULLET_BEFORE_NUMBER_PATTERN = /^[・•]\s?(?=\p{N})/u;
