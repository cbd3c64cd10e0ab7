export const recognizeText = jest.fn();
