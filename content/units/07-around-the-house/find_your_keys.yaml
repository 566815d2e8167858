id: find_your_keys
title: Where are my keys?
goal: Say where things are and where to put them.
grammar: [postpositions]
tip:
  title: On, under and inside all follow the noun.
  text: '*opore*, *niche* and *bhetore* work just like *pashe*: the noun comes first and takes *-r* or *-er*. That gives *bichhanar opore*, “on the bed,” *ṭebiler niche*, “under the table,” and *bêger bhetore*, “inside the bag.” With no noun before them, they mean “upstairs,” “downstairs” and “indoors.”'
words:
  - id: chabi
    script: চাবি
    romanization: chabi
    english: key
    partOfSpeech: noun
    usageNote: Add *-ṭa* when you mean one particular key, *chabiṭa*. To ask who has it, say *chabi kar kachhe?*
    culturalNote: The woman who ran a traditional household knotted its keys into the loose end of her sari, an image you will meet in old films and novels.
    examples:
      - script: আমার চাবিটা কোথায়?
        english: Where is my key?
      - script: চাবি মায়ের কাছে আছে।
        english: Mom has the key.
  - id: tebil
    script: টেবিল
    romanization: ṭebil
    english: table
    partOfSpeech: noun
    usageNote: Say it “ṭe-bil,” with the tongue curled back for the first sound. For “on the table,” *ṭebile* and *ṭebiler opore* both work.
    culturalNote: In many homes the dining table is crowded with dishes all at once, but you eat them one after another, each with a little rice.
    examples:
      - id: find_your_keys_book_on_table
        script: বইটা টেবিলের ওপরে আছে।
        english: The book is on the table.
      - script: আসুন, টেবিলে খাবার দিচ্ছি।
        english: Come, I’m putting the food on the table. (polite)
  - id: bichhana
    script: বিছানা
    romanization: bichhana
    english: bed
    partOfSpeech: noun
    usageNote: Strictly it is the mattress and bedding, so *bichhana kôra* is “to make the bed.” The frame is a *khaṭ*, and things on the floor beneath it are *khaṭer niche*.
    culturalNote: A bed doubles as a sofa in the daytime. Close friends and relatives climb on and sit cross-legged to talk.
    examples:
      - id: find_your_keys_bag_on_bed
        script: ব্যাগটা বিছানার ওপরে আছে।
        english: The bag is on the bed.
      - script: এখানে বিছানায় বসো।
        english: Sit here on the bed. (familiar)
  - id: opore
    script: ওপরে
    romanization: opore
    english: on, above
    partOfSpeech: postposition
    searchTerms: [upstairs]
    forms:
      - { script: ওপর, romanization: opor, english: on }
      - { script: ওপরের, romanization: oporer, english: upper }
    usageNote: 'After a possessive it often shortens to *opor*: *ṭebiler opor*. You will also hear *upore*, which means the same.'
    culturalNote: Large families often share one building, a floor to each household, so “upstairs” may be shorthand for an uncle’s whole family.
    examples:
      - script: চশমাটা বইয়ের ওপরে।
        english: The glasses are on top of the book.
      - script: আমার বন্ধু ওপরে থাকে।
        english: My friend lives upstairs.
  - id: niche
    script: নিচে
    romanization: niche
    english: under, below
    partOfSpeech: postposition
    searchTerms: [downstairs]
    forms:
      - { script: নিচের, romanization: nicher, english: lower }
    usageNote: With a possessive it means “under.” By itself it is “downstairs” or “on the floor,” so *niche boshun* asks someone to sit on the floor.
    culturalNote: A friend who comes to collect you from an apartment building phones to say *ami niche*, “I’m downstairs.” Hosts often walk a departing guest all the way down.
    examples:
      - script: টেবিলের নিচে ওটা কী?
        english: What’s that under the table?
      - script: একটু নিচে আসবেন?
        english: Could you come downstairs for a moment? (polite)
  - id: bhetore
    script: ভেতরে
    romanization: bhetore
    english: inside
    partOfSpeech: postposition
    forms:
      - { script: ভেতর, romanization: bhetor, english: inside }
    usageNote: It stresses that something is right inside; for a plain “in,” the ending *-e* is enough. *bhitore* is an equally common pronunciation.
    culturalNote: Visitors tend to pause at an open door until they hear *bhetore ashun*. A host will press even someone who is only dropping something off to come in and sit.
    examples:
      - id: find_your_keys_come_inside
        script: ভেতরে আসুন।
        english: Come inside. (polite)
      - script: ব্যাগের ভেতরে কী আছে?
        english: What’s inside the bag?
  - id: rakha
    script: রাখা
    romanization: rakha
    english: to put, to keep
    partOfSpeech: verb
    usageNote: 'Say the thing, then the place, then *rakhun* (polite) or *rakho* (familiar). The same verb means keeping something: *eṭa rakhun*, “keep this.”'
    culturalNote: Phone calls end with *rakhi*, “I’ll put it down,” even though there is no longer a receiver to put anywhere.
    examples:
      - id: find_your_keys_where_put_bag
        script: ব্যাগটা কোথায় রাখব?
        english: Where should I put the bag?
      - script: এই ছবিটা তুমি রাখো।
        english: You keep this photo. (familiar)
exercises:
  - { type: listening, word: chabi, distractors: [chhobi, choshma, chini] }
  - { type: matching, words: [tebil, bichhana, opore, niche, bhetore] }
  - { type: multipleChoice, word: rakha, distractors: [newa, dewa, dekha] }
  - type: multipleChoice
    sentence: find_your_keys_bag_on_bed
    words: [bichhana, opore]
    distractors:
      - script: ব্যাগটা টেবিলের ওপরে আছে।
        english: The bag is on the table.
      - script: ব্যাগটা টেবিলের নিচে আছে।
        english: The bag is under the table.
      - script: ব্যাগটা বিছানার পাশে আছে।
        english: The bag is beside the bed.
  - type: listening
    sentence: find_your_keys_come_inside
    words: [bhetore]
    distractors:
      - script: ওপরে আসুন।
        english: Come upstairs. (polite)
      - script: নিচে আসুন।
        english: Come downstairs. (polite)
      - script: ভেতরে বসুন।
        english: Sit inside. (polite)
  - type: fillBlank
    sentence: find_your_keys_book_on_table
    words: [tebil]
    gap: টেবিলের
    distractors: [টেবিল, টেবিলে]
  - type: fillBlank
    sentence: find_your_keys_where_put_bag
    words: [rakha]
    gap: রাখব
    distractors: [রাখবেন, রাখবে]
  - type: sentenceBuilding
    sentence:
      script: চাবিটা টেবিলের ওপরে রাখুন।
      english: Put the key on the table. (polite)
    words: [rakha, opore]
    placedTileCount: 1
    spareTiles: [নিচে, রাখব]
  - type: sentenceBuilding
    sentence:
      script: চশমাটা আমার ব্যাগের ভেতরে।
      english: The glasses are inside my bag.
    words: [bhetore]
    placedTileCount: 1
    spareTiles: [আমি, পাশে]
  - type: dialogue
    setting: Tanvir is late for class again
    turns:
      - speaker: tanvir
        script: আমার চাবিটা কোথায়? দেরি হচ্ছে!
        english: Where’s my key? I’m running late!
      - intent: Tell him to look under the table
        word: niche
        script: টেবিলের নিচে দেখো@dêkho।
        english: Look under the table. (familiar)
        distractors:
          - script: বিছানার ওপরে দেখো@dêkho।
            english: Look on the bed. (familiar)
          - script: টেবিলের ওপরে দেখো@dêkho।
            english: Look on the table. (familiar)
      - speaker: tanvir
        script: নেই তো! আমি সবসময় টেবিলেই রাখি।
        english: It’s not there! I always put it right on the table.
      - intent: Ask if it is inside his bag
        word: bhetore
        script: তোমার ব্যাগের ভেতরে আছে?
        english: Is it inside your bag? (familiar)
        distractors:
          - script: তোমার বইয়ের নিচে আছে?
            english: Is it under your book? (familiar)
      - speaker: tanvir
        script: হ্যাঁ, এই তো! মাকে কিছু বলবে না, ঠিক আছে?
        english: Yes, here it is! You won’t say anything to Mom, okay?
