export const QuestionFormScreen = () => null;
export const QuestionThreadScreen = () => null;
