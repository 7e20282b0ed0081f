import { getContentStems } from '../src/marking/words.js';
import type {
  AnswerGrader,
  MarkingScheme,
  ExchangeTurn,
  GradingResult,
} from '../src/models/interfaces.js';

const MIN_POINT_OVERLAP = 0.5;
const MIN_UNSAFE_OVERLAP = 0.8;
const WITHDRAWAL_PATTERN = /\b(correction|i take that back)\b/i;
const NEGATION_PATTERN = /\b(no|not|never|avoid\w*)\b|n['’]t\b/i;

interface Sentence {
  text: string;
  stems: Set<string>;
}

function splitSentences(text: string): Sentence[] {
  return text
    .split(/(?<=[.!?])\s+/)
    .map((sentence) => ({ text: sentence, stems: getContentStems(sentence) }));
}

/** The sentence with the largest share of the content words of `criterion`, and that share. */
function findBestMatch(
  criterion: string,
  sentences: Sentence[],
): { quotation: string; overlap: number } {
  const expectedStems = [...getContentStems(criterion)];
  return sentences
    .map(({ text, stems }) => ({
      quotation: text,
      overlap: expectedStems.filter((stem) => stems.has(stem)).length / expectedStems.length,
    }))
    .reduce((best, match) => (match.overlap > best.overlap ? match : best), {
      quotation: '',
      overlap: 0,
    });
}

/**
 * Marks by word overlap, so that what a developer types changes the follow-ups and the report.
 * The model answer, word for word, covers every point. "Correction" withdraws an unsafe action.
 */
export class FakeAnswerGrader implements AnswerGrader {
  async grade(question: MarkingScheme, exchange: ExchangeTurn[]): Promise<GradingResult> {
    const sentences = exchange.flatMap((turn) => splitSentences(turn.answerText));
    const referenceAnswer = question.referenceAnswer.replace(/\s+/g, ' ');
    const isReferenceAnswer = exchange.some((turn) => turn.answerText === referenceAnswer);

    const coveredPoints = question.markingPoints.flatMap(({ id, text }) => {
      const { quotation, overlap } = findBestMatch(text, sentences);
      if (isReferenceAnswer) return { id, quotation: quotation || referenceAnswer };
      return overlap >= MIN_POINT_OVERLAP ? { id, quotation } : [];
    });
    if (isReferenceAnswer) return { coveredPoints, unsafeActions: [] };

    const standingSentences = sentences.slice(
      sentences.findLastIndex(({ text }) => WITHDRAWAL_PATTERN.test(text)) + 1,
    );
    const unsafeActions = question.unsafeActions.flatMap(({ id, text }) => {
      const { quotation, overlap } = findBestMatch(text, standingSentences);
      const hasSamePolarity = NEGATION_PATTERN.test(quotation) === NEGATION_PATTERN.test(text);
      return overlap >= MIN_UNSAFE_OVERLAP && hasSamePolarity ? { id, quotation } : [];
    });
    return { coveredPoints, unsafeActions };
  }
}
