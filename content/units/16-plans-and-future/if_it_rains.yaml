id: if_it_rains
title: If it rains
goal: Make a plan that depends on something.
grammar: [conditional, jodi_clauses]
tip:
  title: Two ways to say “if.”
  text: 'The short way is the ending *-le*, which is the same for every person: *brishṭi hole jabo na*, “if it rains, I won’t go.” The long way is *jodi* with the present tense, often answered by *tahole*: *jodi brishṭi hôy, tahole jabo na*. In both, the “if” half puts *na* before its verb, as in *brishṭi na hole*.'
words:
  - id: jodi
    script: যদি
    romanization: jodi
    english: if
    partOfSpeech: conjunction
    usageNote: It comes first or just after the subject, and a future condition takes the present tense. Use either *jodi* or the *-le* ending, never both on one verb.
    culturalNote: 'Tagore’s best-known song of courage opens with *jodi*: if no one answers your call, walk alone.'
    examples:
      - script: যদি বৃষ্টি হয়, তাহলে যাব না।
        english: If it rains, I won’t go.
      - id: if_it_rains_jodi_2
        script: তুমি যদি চাও, আমিও আসব।
        english: If you (familiar) want, I’ll come too.
  - id: hoyto
    script: হয়তো
    romanization: hôyto
    english: maybe
    partOfSpeech: adverb
    searchTerms: [perhaps]
    usageNote: Place it before the part you are unsure of, often with a future verb. It can stand alone as an answer.
    culturalNote: Many people dislike turning down an invitation to someone’s face, so a “maybe” can be a gentle no. Call again on the day to find out.
    examples:
      - script: আজ হয়তো একটু দেরি হবে।
        english: I may be a little late today.
      - script: উনি হয়তো বাড়িতে নেই।
        english: Maybe he isn’t home.
  - id: noile
    script: নইলে
    romanization: noile
    english: otherwise
    partOfSpeech: conjunction
    usageNote: Give the advice first, then *noile* and what will go wrong. *na hole*, “if not,” does the same job.
    culturalNote: 'Affection often comes as a warning: take an umbrella, eat now, wear something warm, *noile* you will fall sick. Expect plenty of these from the family’s elders.'
    examples:
      - script: তাড়াতাড়ি চলো, নইলে ট্রেন পাব না।
        english: Hurry, or we’ll miss the train.
      - id: if_it_rains_noile_2
        script: ছাতা নিন, নইলে ভিজে যাবেন।
        english: Take an umbrella, or you’ll (polite) get wet.
  - id: ber_howa
    script: বের হওয়া
    romanization: ber hôwa
    english: to go out, to set off
    partOfSpeech: verb
    synonyms: [chhara]
    usageNote: Only *hôwa* changes, and the place you leave takes *theke*. In Kolkata you will also hear the single verb *berono*.
    culturalNote: City traffic makes arrival times a guess, so people phone to report that they have set off instead. “I’m just leaving” can still mean ten more minutes.
    examples:
      - script: আমরা কখন বের হব?
        english: When shall we set off?
      - script: এইমাত্র অফিস থেকে@theke বের হলাম।
        english: I’ve just left the office.
  - id: shujog
    script: সুযোগ
    romanization: shujog
    english: chance, opportunity
    partOfSpeech: noun
    usageNote: 'A chance is something you “get,” with *pawa*. The chance to do something takes the *-r* form of the verb: *jawar shujog*.'
    culturalNote: '*shujog pele ashbo*, “I’ll come if I get the chance,” is a warm reply that commits you to nothing. The word is also used of winning a place at a university.'
    examples:
      - id: if_it_rains_shujog_1
        script: সুযোগ পেলে সিলেট যাব।
        english: I’ll go to Sylhet if I get the chance.
      - script: কথা বলার সুযোগ পাইনি।
        english: I didn’t get a chance to talk.
  - id: inshaallah
    script: ইনশাআল্লাহ
    romanization: inshaallah
    english: God willing
    partOfSpeech: interjection
    searchTerms: [inshallah]
    usageNote: Add it before or after a statement about the future, or use it alone to agree to a plan. It is never used of the past.
    culturalNote: Muslims in both Bangladesh and West Bengal say it with even the firmest plans, so it does not signal doubt. Hindu speakers do not normally use it.
    examples:
      - id: if_it_rains_inshaallah_1
        script: কাল দেখা হবে, ইনশাআল্লাহ।
        english: See you tomorrow, God willing.
      - script: ইনশাআল্লাহ, সব ঠিক হয়ে যাবে।
        english: God willing, everything will be all right.
exercises:
  - { type: flashcard, word: jodi }
  - { type: listening, word: hoyto, distractors: [ekhono, hothat, abar] }
  - { type: matching, words: [noile, ber_howa, shujog, inshaallah, jodi] }
  - type: multipleChoice
    sentence: if_it_rains_shujog_1
    words: [shujog]
    distractors:
      - script: ছুটি পেলে সিলেট যাব।
        english: I’ll go to Sylhet if I get time off.
      - script: সিলেট যাওয়ার সুযোগ পাইনি।
        english: I didn’t get a chance to go to Sylhet.
      - script: সিলেট গেলে চা কিনব।
        english: If I go to Sylhet, I’ll buy tea.
  - type: fillBlank
    sentence:
      script: বৃষ্টি থামলে আমরা বের হব।
      english: We’ll set off if the rain stops.
    words: [ber_howa]
    gap: থামলে
    distractors: [থামতে, থামা, থামছে]
  - type: fillBlank
    sentence: if_it_rains_jodi_2
    words: [jodi]
    gap: চাও
    distractors: [চান, চায়, চাইতে]
  - type: listening
    sentence: if_it_rains_noile_2
    words: [noile]
    distractors:
      - script: ছাতা নিন, বাইরে খুব রোদ।
        english: Take an umbrella, it’s very sunny out.
      - script: রিকশা নিন, নইলে দেরি হবে।
        english: Take a rickshaw, or you’ll (polite) be late.
      - script: ছাতা নেই, তাই ভিজে গেছি।
        english: I have no umbrella, so I got wet.
  - type: sentenceBuilding
    sentence:
      script: বৃষ্টি না হলে বের হব।
      english: If it doesn’t rain, I’ll go out.
    words: [ber_howa]
    placedTileCount: 1
    spareTiles: [হবেন, হতে]
  - type: multipleChoice
    sentence: if_it_rains_inshaallah_1
    words: [inshaallah]
    optionLanguage: bengali
    distractors:
      - script: কাল ফোন করব, ইনশাআল্লাহ।
        english: I’ll call tomorrow, God willing.
      - script: আজ দেখা হবে, ইনশাআল্লাহ।
        english: See you today, God willing.
      - script: কাল হয়তো বৃষ্টি হবে।
        english: It may rain tomorrow.
  - type: dialogue
    setting: Salma is planning a day on the river
    turns:
      - speaker: salma
        script: কাল সবাই নদী দেখতে যাব। তুমি আসবে তো?
        english: We’re all going to see the river tomorrow. You’re coming, aren’t you?
      - intent: Say yes, but ask what happens if it rains
        word: jodi
        script: জি, আসব। কিন্তু যদি বৃষ্টি হয়?
        english: Yes, I’ll come. But what if it rains?
        distractors:
          - script: জি, আসব। কিন্তু যদি দেরি হয়?
            english: Yes, I’ll come. But what if it gets late?
          - script: জি না। কাল তো বৃষ্টি হবে।
            english: No. It’s going to rain tomorrow, you know.
      - speaker: salma
        script: বৃষ্টি হলে ঘরে বসে@boshe খিচুড়ি খাব!
        english: If it rains, we’ll stay in and eat khichuri!
      - intent: Ask when you will set off if it stays dry
        word: ber_howa
        script: আর বৃষ্টি না হলে কখন বের হব?
        english: And if it doesn’t rain, when do we set off?
        distractors:
          - script: আর বৃষ্টি না থামলে কখন বের হব?
            english: And if the rain doesn’t stop, when do we set off?
      - speaker: salma
        script: সকাল সাতটায়, ইনশাআল্লাহ। নইলে জ্যামে পড়ব।
        english: At seven in the morning, God willing. Otherwise we’ll hit traffic.
