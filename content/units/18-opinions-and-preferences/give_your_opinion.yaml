id: give_your_opinion
title: What do you think?
goal: Give your opinion of a movie or book.
grammar: []
tip:
  title: Asking for a verdict and giving one.
  text: Ask *kêmon laglo?*, “how did you like it?”, and answer on a scale from *moṭamuṭi* through *besh bhalo* to *ôshadharon*. To mark something as your own view, open with *amar môte*, “in my opinion,” or the softer *amar mone hôy*.
words:
  - id: mot_opinion
    script: মত
    romanization: môt
    english: opinion
    partOfSpeech: noun
    forms:
      - { script: মতে, romanization: môte, english: in the opinion of }
    usageNote: '*môte* follows a possessive: *amar môte*, *apnar môte*. Do not confuse it with *môto*, “like.”'
    culturalNote: It also means consent. Before a marriage or a move, families seek the *môt* of their elders, even when the matter is all but decided.
    examples:
      - id: give_your_opinion_mot_opinion_1
        script: আমার মতে বইটা বেশি ভালো।
        english: In my opinion the book is better.
      - script: আপনার কী মত?
        english: What’s your (polite) opinion?
  - id: besh
    script: বেশ
    romanization: besh
    english: quite, fairly
    partOfSpeech: adverb
    synonyms: [khub, onek, bhishon]
    usageNote: Before an adjective it is a step below *khub*, and often sounds pleasantly surprised. Do not mix it up with *beshi*, “too much.”
    culturalNote: On its own, *besh* means “very well, then,” especially in West Bengal. *besh korechhi!* is a defiant “I did, and I’m glad!”
    examples:
      - id: give_your_opinion_besh_1
        script: গল্পটা বেশ মজার।
        english: The story is quite funny.
      - script: আজ বেশ ঠান্ডা পড়েছে।
        english: It’s turned quite cold today.
  - id: motamuti
    script: মোটামুটি
    romanization: moṭamuṭi
    english: so-so, roughly
    partOfSpeech: adverb
    usageNote: Alone it means “so-so.” Before a number or an adjective it means “roughly” or “more or less.”
    culturalNote: It is a modest answer when asked how good your Bengali is. Never say it of a host’s cooking, where it would count as a complaint.
    examples:
      - id: give_your_opinion_motamuti_1
        script: সিনেমাটা মোটামুটি লাগল।
        english: I found the movie so-so.
      - script: মোটামুটি এক ঘণ্টা লাগবে।
        english: It’ll take roughly an hour.
  - id: biroktikor
    script: বিরক্তিকর
    romanization: biroktikôr
    english: boring, annoying
    partOfSpeech: adjective
    usageNote: It describes the thing that wears on you. For your own feeling, say *birôkto lagchhe*.
    culturalNote: Traffic, mosquitoes and long speeches all earn this word. For a merely dull movie, younger speakers often use the English “boring.”
    examples:
      - script: এই জ্যাম খুব বিরক্তিকর।
        english: This traffic is really annoying.
      - id: give_your_opinion_biroktikor_2
        script: সিনেমাটা লম্বা আর বিরক্তিকর।
        english: The movie is long and boring.
  - id: oshadharon
    script: অসাধারণ
    romanization: ôshadharon
    english: extraordinary
    partOfSpeech: adjective
    synonyms: [bhalo, darun, chomotkar]
    searchTerms: [amazing]
    usageNote: It is *shadharon*, “ordinary,” with the prefix *ô-*, “not.” It is strong enough without *khub*.
    culturalNote: Praise for a song or a dish is given generously, so this word does not sound overdone. Say it after the first mouthful and expect a second helping.
    examples:
      - script: আপনার রান্না অসাধারণ!
        english: Your (polite) cooking is extraordinary!
      - script: উনি একজন অসাধারণ মানুষ।
        english: She is an extraordinary person.
  - id: bepar
    script: ব্যাপার
    romanization: bêpar
    english: matter, affair
    partOfSpeech: noun
    synonyms: [bishoy]
    forms:
      - { script: ব্যাপারে, romanization: bêpare, english: 'about, regarding' }
    usageNote: '*bêpare* after a possessive means “about.” *bêparṭa* is a handy “the thing” for whatever is being discussed.'
    culturalNote: '*ki bêpar?* can be a friendly “what’s up?” or a stern “what’s going on here?” People wave away thanks with *kono bêpar na*, “it’s no big deal.”'
    examples:
      - script: কী ব্যাপার, এত দেরি কেন?
        english: What’s the matter, why so late?
      - id: give_your_opinion_bepar_2
        script: এই ব্যাপারে আমি কিছু জানি না।
        english: I don’t know anything about this.
exercises:
  - { type: multipleChoice, word: oshadharon, distractors: [biroktikor, shohoj, purono] }
  - { type: flashcard, word: mot_opinion }
  - { type: matching, words: [besh, motamuti, biroktikor, bepar, mot_opinion] }
  - { type: listening, word: motamuti, distractors: [taratari, majhe_majhe, shobshomoy] }
  - type: listening
    sentence: give_your_opinion_besh_1
    words: [besh]
    distractors:
      - script: গল্পটা বেশ লম্বা।
        english: The story is quite long.
      - script: গল্পটা খুব বিরক্তিকর।
        english: The story is very boring.
      - script: গানটা বেশ সুন্দর।
        english: The song is quite beautiful.
  - type: fillBlank
    sentence: give_your_opinion_mot_opinion_1
    words: [mot_opinion]
    gap: আমার
    distractors: [আমি, আমাকে, আপনার]
  - type: multipleChoice
    sentence: give_your_opinion_biroktikor_2
    words: [biroktikor]
    optionLanguage: bengali
    distractors:
      - script: সিনেমাটা ছোট আর মজার।
        english: The movie is short and funny.
      - script: সিনেমাটা লম্বা কিন্তু অসাধারণ।
        english: The movie is long but extraordinary.
      - script: সিনেমাটা পুরোনো আর বিরক্তিকর।
        english: The movie is old and boring.
  - type: sentenceBuilding
    sentence: give_your_opinion_bepar_2
    words: [bepar]
    placedTileCount: 3
    spareTiles: [জানেন, জানব]
  - type: fillBlank
    sentence: give_your_opinion_motamuti_1
    words: [motamuti]
    gap: লাগল
    distractors: [লাগলাম, লাগবে, লাগলেন]
  - type: dialogue
    setting: Leaving the movie theater with Tanvir
    turns:
      - speaker: tanvir
        script: অসাধারণ সিনেমা! তোমার কেমন লাগল?
        english: What an amazing movie! How did you like it?
      - intent: Say the songs were quite good but the story was so-so
        word: motamuti
        script: গানগুলো বেশ ভালো, কিন্তু গল্পটা মোটামুটি।
        english: The songs were quite good, but the story was so-so.
        distractors:
          - script: গল্পটা বেশ ভালো, কিন্তু গানগুলো মোটামুটি।
            english: The story was quite good, but the songs were so-so.
      - speaker: tanvir
        script: কী বলছ! গল্পে সমস্যা কোথায়?
        english: What are you saying! What’s wrong with the story?
      - intent: Give your opinion that the beginning was boring
        word: mot_opinion
        script: আমার মতে শুরুটা বিরক্তিকর ছিল।
        english: In my opinion the beginning was boring.
        distractors:
          - script: আমার মতে শুরুটা অসাধারণ ছিল।
            english: In my opinion the beginning was extraordinary.
          - script: রিনার মতে শেষটা বিরক্তিকর ছিল।
            english: In Rina’s opinion the ending was boring.
      - speaker: tanvir
        script: শুরুর ব্যাপারে কিছু বলতে পারব না। আমি তো দেরিতে ঢুকেছি!
        english: I can’t say anything about the beginning. I came in late, after all!
