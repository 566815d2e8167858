export const reference = {
  phrases: {
    title: 'Phrases',
    searchLabel: 'Search phrases',
    searchPlaceholder: 'Doctor, fare, mother-in-law…',
    count_one: '{{count}} phrase',
    count_other: '{{count}} phrases',
    hint: 'Tap a phrase to show it to someone in large script.',
    noMatch: 'No phrases match',
    noMatchHint: 'Try a single word, like “doctor” or “ticket”.',
  },
  family: {
    title: 'Family terms',
    description_one: 'What to call {{count}} relative',
    description_other: 'What to call {{count}} relatives',
    hint: 'Every relative has a name of their own. Pick one to hear what to call them.',
    groupFilter: 'Side of the family',
    groups: {
      close: 'Close family',
      paternal: 'Father’s side',
      maternal: 'Mother’s side',
      inLaws: 'In-laws',
    },
    sheetLabel: 'What to call your',
    hindu: 'In Hindu families · say *{{pronoun}}*',
    muslim: 'In Muslim families · say *{{pronoun}}*',
  },
  alphabet: {
    title: 'Alphabet',
    groupFilter: 'Kind of letter',
    example: 'In a word',
    startDrill: 'Practice reading',
    groups: {
      vowel: {
        name: 'Vowels',
        description: 'A vowel takes this full form when it starts a word or follows another vowel.',
      },
      consonant: {
        name: 'Consonants',
        description:
          'A consonant has a built-in *ô* until a vowel sign replaces it. That vowel is often said *o*, and is often silent at the end of a word.',
      },
      vowelSign: {
        name: 'Vowel signs',
        description:
          'After a consonant, a vowel shrinks to a sign. Here they all sit on *k*. Some are written before it, but said after.',
      },
      conjunct: {
        name: 'Conjuncts',
        description:
          'Consonants with no vowel between them join into one shape. These are the commonest.',
      },
      digit: {
        name: 'Digits',
        description:
          'You’ll see these on prices, buses and license plates. They work just like ours.',
      },
    },
  },
  guide: {
    title: 'Romanization guide',
    description: 'What ô, ê, ṭ and the rest sound like',
    introduction:
      'Ektu’s romanization spells the sound of a word, not its letters. Stress the first syllable lightly, and say the rest evenly.',
    sections: [
      {
        title: 'Vowels',
        rows: [
          { letters: 'a', hint: 'As in “father”: *ma*, mother.' },
          { letters: 'ô', hint: 'As in “law”, but short: *jôl*, water.' },
          { letters: 'o', hint: 'As in “go”, with no glide: *bon*, sister.' },
          { letters: 'e', hint: 'Between “bed” and “bay”: *ke*, who.' },
          { letters: 'ê', hint: 'As in “cat”: *kêmon*, how.' },
          { letters: 'i', hint: 'As in “ski”: *ami*, I.' },
          { letters: 'u', hint: 'As in “rule”: *tumi*, you.' },
          { letters: 'ã õ ễ', hint: 'A tilde sends the vowel through your nose: *pãch*, five.' },
        ],
      },
      {
        title: 'Two kinds of t and d',
        rows: [
          { letters: 't d', hint: 'Soft, with your tongue against your teeth: *tin*, three.' },
          {
            letters: 'ṭ ḍ',
            hint: 'With your tongue further back, close to English t and d: *ṭaka*, money.',
          },
          {
            letters: 'ṛ',
            hint: 'A quick flap from the same place. Many speakers say a plain r: *baṛi*, home.',
          },
        ],
      },
      {
        title: 'A puff of air',
        rows: [
          {
            letters: 'kh th ṭh',
            hint: 'The h is an extra breath, so *th* never sounds as in “thin”: *kothay*, where.',
          },
          {
            letters: 'gh jh dh ḍh bh',
            hint: 'The same breath, with your voice on, as in “clubhouse”: *bhalo*, good.',
          },
          {
            letters: 'ch chh',
            hint: '*ch* is a light “ch”, as in “itchy”, and *chhoṭo*, small, starts with a breathy one.',
          },
        ],
      },
      {
        title: 'The rest',
        rows: [
          { letters: 'sh s', hint: 'As in “ship” and “sip”: *shômoy*, time; *rasta*, road.' },
          { letters: 'j', hint: 'As in “jam”. In Dhaka you’ll hear a z in some words.' },
          { letters: 'ng', hint: 'As in “sing”: *rông*, color. *ngg* is as in “finger”.' },
          {
            letters: 'y w',
            hint: 'Light glides: *meye*, girl; *khawa*, to eat. A final *y* is a quick *e*: *kothay*, where.',
          },
          {
            letters: 'nn cch',
            hint: 'Hold a doubled consonant a little longer: *dhonnobad*, thank you.',
          },
        ],
      },
    ],
  },
} as const;
