import { MAX_ANSWER_TEXT_LENGTH } from '@wind-band/contract/surveys';

const en = {
  title: 'Survey',
  anonymous: 'Your answers are anonymous. Only the organizer reads them.',
  required: 'Required',
  hints: {
    singleChoice: 'Choose one.',
    multipleChoice: 'Choose all that apply.',
    rating: '1 is the lowest and 5 the highest.',
    text: `Up to ${MAX_ANSWER_TEXT_LENGTH} characters.`,
  },
  answerErrors: {
    required: 'Please answer this question.',
    tooLong: `Use at most ${MAX_ANSWER_TEXT_LENGTH} characters.`,
    invalid: 'Please answer this question again.',
  },
  invalid: 'Nothing was sent yet. Check your answers.',
  empty: 'Answer at least one question.',
  changed: 'The organizer changed the questions. Check your answers and send them again.',
  rateLimited: 'Too many answers came from your network. Wait a while and send yours again.',
  closed: 'This survey is not taking answers now.',
  unsentText: 'What you wrote (not sent)',
  send: 'Send answers',
  thanks: 'Thank you. Your answers were sent.',
  concertLink: 'Concert details and program',
};

const ja: typeof en = {
  title: 'アンケート',
  anonymous: '回答は匿名で、主催者にだけ届きます。',
  required: '必須',
  hints: {
    singleChoice: '1つ選んでください。',
    multipleChoice: 'あてはまるものをすべて選んでください。',
    rating: '1（低い）〜5（高い）で選んでください。',
    text: `${MAX_ANSWER_TEXT_LENGTH}文字まで入力できます。`,
  },
  answerErrors: {
    required: 'この質問に回答してください。',
    tooLong: `${MAX_ANSWER_TEXT_LENGTH}文字以内で入力してください。`,
    invalid: 'もう一度回答してください。',
  },
  invalid: 'まだ送信されていません。回答内容を確認してください。',
  empty: '1問以上回答してください。',
  changed: '主催者が質問を変更しました。内容を確認して、もう一度送信してください。',
  rateLimited: 'お使いのネットワークからの回答が集中しています。しばらく待ってから、もう一度送信してください。',
  closed: '現在、このアンケートは回答を受け付けていません。',
  unsentText: '入力した文章（未送信）',
  send: '回答を送信する',
  thanks: '回答を送信しました。ご協力ありがとうございました。',
  concertLink: '演奏会の詳細・プログラム',
};

export type PageTexts = typeof en;

export const PAGE_TEXTS = { en, ja };
