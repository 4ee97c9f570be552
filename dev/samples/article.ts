import type { Verdict } from '@tellpad/shared/fact-check'

interface SampleSentence {
  text: string
  /** Null for a sentence that states no checkable fact. */
  verdict: Verdict | null
}

interface SampleArticle {
  title: string
  paragraphs: SampleSentence[][]
}

/** Labels the correction and each source title as a sample, so that no card passes for a real check. */
function createSampleVerdict(
  level: Verdict['level'],
  correction: string | null,
  sourceTitles: string[],
): Verdict {
  return {
    level,
    correction: correction && `Sample: ${correction}`,
    sources: sourceTitles.map((title) => ({
      title: `Sample source: ${title}`,
      url: `https://example.org/${title.toLowerCase().replaceAll(' ', '-')}`,
    })),
  }
}

/** A model-written article with model-labelled verdicts. Its false sentences are deliberate. */
export const SAMPLE_ARTICLE: SampleArticle = {
  title: 'An evening with the Moon',
  paragraphs: [
    [
      { text: 'There is no better end to a day than ten quiet minutes outside.', verdict: null },
      {
        text: 'The Great Wall of China is visible from the Moon with the naked eye.',
        verdict: createSampleVerdict(
          'false',
          'The wall is only a few metres wide, far too narrow to see from the Moon. It is hard to pick out even from low orbit.',
          ['What astronauts can see from orbit', 'The limits of human eyesight'],
        ),
      },
      { text: 'The view in the other direction is lovelier still.', verdict: null },
    ],
    [
      {
        text: 'The Moon orbits about 384,000 kilometres from Earth.',
        verdict: createSampleVerdict('true', null, ['Moon fact sheet']),
      },
      {
        text: 'Its light takes a little over one second to reach us.',
        verdict: createSampleVerdict('true', null, ['Laser ranging to the Moon']),
      },
      { text: 'Take a blanket, and give your eyes time to adjust.', verdict: null },
    ],
    [
      {
        text: 'Most people sleep twenty minutes less on the night of a full moon.',
        verdict: createSampleVerdict(
          'uncertain',
          'A few small studies found shorter sleep around the full moon, while larger ones found little or no effect.',
          ['Sleep and the lunar cycle'],
        ),
      },
      { text: 'That seems a fair price for such good company.', verdict: null },
    ],
    [
      {
        text: 'The Moon always turns the same face towards Earth.',
        verdict: createSampleVerdict('true', null, ['Tidal locking explained']),
      },
      {
        text: 'Its far side never receives any sunlight.',
        verdict: createSampleVerdict(
          'false',
          'The far side gets as much sunlight as the near side: about two weeks of day, then two weeks of night.',
          ['Day and night on the Moon', 'Tidal locking explained'],
        ),
      },
      { text: 'Perhaps every old friend should keep a secret or two.', verdict: null },
    ],
    [
      {
        text: 'Twelve people walked on the Moon between 1969 and 1972.',
        verdict: createSampleVerdict('true', null, ['The Apollo landings']),
      },
      {
        text: 'More songs have been written about the Moon than about the Sun.',
        verdict: createSampleVerdict(
          'uncertain',
          'Nobody has counted every song, and lyric collections disagree.',
          ['Counting words in song lyrics'],
        ),
      },
      { text: 'Next time the sky is clear, step outside and look up.', verdict: null },
    ],
  ],
}

/** Returns null for an opinion, and for any sentence that is not in the article. */
export function getSampleVerdict(sentence: string): Verdict | null {
  return SAMPLE_ARTICLE.paragraphs.flat().find(({ text }) => text === sentence)?.verdict ?? null
}
