export const INITIAL_BLOCKED_WORDS = '死ね, バカ, カス, へたくそ';
