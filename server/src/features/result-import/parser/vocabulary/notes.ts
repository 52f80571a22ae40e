/** Judges, sponsors and contacts. A school that such a line names is no entrant. */
export const CREDIT_PATTERN =
  /^\P{L}?(?:審査委?員|講評者|共催|後援|協賛|主管|事務局|お?問い?合わ?せ|copyright|©|https?:|source:|出典)/iu;

/** Remarks and sentences. */
export const NOTE_PATTERN =
  /^(?:[※*#]|\(?注|\(.*[は。].*\)$|\(?(?:以上|上記|太字|赤字|網掛|下線))|[ぁ-ん]。|[次下]記?の(?:通|とお)り|(?:。|敬称略|順不同|演奏順|出演順|ま(?:す|した))\)?$/;

/** A remark about an outcome, which the editor must read: ※5番は辞退. */
export const RESULT_NOTE_PATTERN =
  /(?:[金銀銅]|優[秀良])賞|辞退|棄権|失格|欠場|次点|訂正|(?:学校|高校|楽団|[中高]|\d番)[はがをにもと、(].{0,120}(?:賞|代表|全国|推薦)|(?:賞|代表|推薦)(?:団体|校)?(?:は|には|:)(?![次下以])|(?:以上|上記|太字|赤字|網掛|下線)(?!の部).{0,40}(?:賞|代表|推薦|大会)/u;

/** A total, which says nothing about a particular band: 6団体が金賞. */
export const AWARD_COUNT_PATTERN = /\d(?:団体|校|組)[がに][金銀銅]賞/g;

/** A remark that some bands advance: 太字は県代表, 金賞の団体は県大会に出場します. */
export const ADVANCEMENT_NOTE_PATTERN =
  /代表(?!者)|推薦|進出|全国|(?:大会|コンクール|コンテスト|本選).{0,30}(?:へ|出場|進[むみ])/;

/** A sentence that gives the outcome of all the names after it: 各部門の金賞は次の通り, 以下の団体を県大会に推薦します. */
export const OUTCOME_SENTENCE_PATTERN =
  /([金銀銅]賞|代表)(?:受賞)?(?:団体|校)?(?:と.{0,4}代表)?は、?(?:次|以下|下記)の|(?:次|以下|下記)の\d{0,2}(?:団体|校)[がはを].{0,100}(?:代表|推薦|進出|大会[にへ]出場)/;

/** A sentence whose first word looks like a label: 金賞は 青葉でした。 */
export const SPACED_SENTENCE_PATTERN = /^\S*[はがを]\s.*[すた]。$/;

export const PARTICLE_OR_PERIOD_PATTERN = /[はがを。]/;

/** A list's final period follows a name, and a sentence's follows hiragana. */
export const LIST_END_PATTERN = /^[^※*]*[^\p{sc=Hira}]。$/u;

export const PARTICLE_PATTERN = /[はがを]/;
