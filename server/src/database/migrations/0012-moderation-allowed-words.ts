export const INITIAL_ALLOWED_WORDS = 'アレグロ, デュカス, ばかり';
