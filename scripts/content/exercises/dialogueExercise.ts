import type { DialogueTurn, Exercise } from '../../../src/domain/pack';
import type { Voice } from '../../audio/clips';
import { nestLocation } from '../errors';
import { shuffleIds } from '../hash';
import { getTurnSentence } from '../sentences/listSentenceSources';
import type { DialogueSource, TurnSource } from '../source/exerciseSchemas';
import { type ExerciseContext, requireAll, resolveGradedSentence } from './gradedContent';
import { checkSentenceOptions } from './optionChecks';

const LEARNER_ID = 'learner';

function getSpeakerId(turn: TurnSource): string {
  return turn.speaker ?? LEARNER_ID;
}

function findCastMember(id: string, { source }: ExerciseContext) {
  return source.cast.find(member => member.value.id === id)?.value;
}

function compileTurn(
  turn: TurnSource,
  learnerVoice: Voice,
  context: ExerciseContext,
): DialogueTurn | undefined {
  const { sentenceCompiler, collector, location, reportError } = context;
  const speaker = findCastMember(getSpeakerId(turn), context);
  if (!speaker) {
    reportError(location, `Unknown speaker "${getSpeakerId(turn)}"`);
    return undefined;
  }
  const voice = speaker.id === LEARNER_ID ? learnerVoice : speaker.voice;

  if (!('intent' in turn)) {
    const line = sentenceCompiler.compileSentence(getTurnSentence(turn), location);
    return line && { ...collector.addSpokenSentence(line, location, voice), speaker: speaker.name };
  }

  const reply = resolveGradedSentence(getTurnSentence(turn), [turn.word], context);
  const distractors = requireAll(
    turn.distractors.map(reference => resolveGradedSentence(reference, [], context)),
  );
  if (!reply || !distractors) return undefined;
  const sentences = [reply, ...distractors];
  checkSentenceOptions(sentences, context);
  const exampleIds = sentences.map(sentence => collector.addExample(sentence, location));
  const options = shuffleIds(exampleIds, context.identity.id);
  return {
    ...collector.addSpokenSentence(reply, location, voice),
    speaker: speaker.name,
    intent: turn.intent,
    wordId: turn.word,
    options,
    answerIndex: options.indexOf(reply.id),
  };
}

export function compileDialogue(
  source: DialogueSource,
  context: ExerciseContext,
): Exercise | undefined {
  const { location, reportError } = context;
  const partnerId = source.turns.map(getSpeakerId).find(id => id !== LEARNER_ID);
  if (!partnerId) reportError(location, 'A dialogue needs a speaker other than the learner');
  if (!source.turns.some(turn => 'intent' in turn)) {
    reportError(location, 'A dialogue needs a reply (a turn with intent)');
  }

  // The learner takes the other voice, so that a dialogue always has two.
  const partner = partnerId ? findCastMember(partnerId, context) : undefined;
  const learnerVoice = partner?.voice === 'female' ? 'male' : 'female';
  const dialogueTurns = requireAll(
    source.turns.map((turn, index) =>
      compileTurn(turn, learnerVoice, {
        ...context,
        location: nestLocation(location, `turn ${index + 1}`),
      }),
    ),
  );
  if (!dialogueTurns) return undefined;
  return {
    ...context.identity,
    type: 'dialogue',
    prompt: source.setting,
    wordIds: [...new Set(dialogueTurns.flatMap(turn => turn.wordId ?? []))],
    options: [],
    answer: dialogueTurns.filter(turn => turn.options).map(turn => turn.id),
    dialogueTurns,
  };
}
