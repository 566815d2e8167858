id: childhood_memories
title: When I was little
goal: Say what you used to do as a child.
grammar: [habitual_past]
tip:
  title: “Used to” is one ending.
  text: 'Take the *-te* form of a verb and replace its ending with *-tam* for *ami*, *-ten* for *apni* or *-to* for *she*; with *tumi* it stays *-te*. So *khelte* gives *kheltam*, “I used to play.” For the negative, add *na*: *machh khetam na*, “I didn’t use to eat fish.”'
words:
  - id: chhotobela
    script: ছোটবেলা
    romanization: chhoṭobêla
    english: childhood
    partOfSpeech: noun
    usageNote: '*chhoṭobêlay* is “as a child,” and *chhoṭobêlar* describes things from that time, such as a friend.'
    culturalNote: Ask about someone’s childhood and you may learn their *ḍaknam*, the pet name that family and old friends go on using for life.
    examples:
      - id: childhood_memories_chhotobela_1
        script: ছোটবেলায় আমরা গ্রামে থাকতাম।
        english: We used to live in a village when I was little.
      - script: ও আমার ছোটবেলার বন্ধু।
        english: She’s my childhood friend.
  - id: math
    script: মাঠ
    romanization: maṭh
    english: field
    partOfSpeech: noun
    usageNote: It is any open ground, for games or for crops. *khêlar maṭh* is a playing field.
    culturalNote: After the rice harvest, village fields turn into cricket and soccer grounds. Kolkata’s great green, the Maidan, is also called *gôṛer maṭh*, the field of the fort.
    examples:
      - script: রোজ বিকেলে মাঠে খেলতাম।
        english: I used to play in the field every afternoon.
      - script: স্কুলের মাঠটা অনেক বড়।
        english: The school field is very big.
  - id: ghuri
    script: ঘুড়ি
    romanization: ghuṛi
    english: kite
    partOfSpeech: noun
    usageNote: To fly one is *oṛano*. Keep the *u* clear, because *ghoṛi* is a clock.
    culturalNote: Kites are flown to fight, each trying to cut another’s string. Old Dhaka fills the sky at Shakrain in January, and Kolkata at Vishwakarma Puja in September.
    examples:
      - script: আমরা ছাদে ঘুড়ি ওড়াতাম।
        english: We used to fly kites on the roof.
      - id: childhood_memories_ghuri_2
        script: বাবা আমাকে ঘুড়ি বানিয়ে দিতেন।
        english: Dad used to make kites for me.
  - id: shatar
    script: সাঁতার
    romanization: shãtar
    english: swimming
    partOfSpeech: noun
    searchTerms: [swim]
    usageNote: 'You “cut” a swim: *shãtar kaṭa*. To say that you can swim, just “know” it: *shãtar jani*.'
    culturalNote: Village children traditionally learn in the family pond, sometimes holding on to a banana trunk as a float.
    examples:
      - id: childhood_memories_shatar_1
        script: আমরা পুকুরে সাঁতার কাটতাম।
        english: We used to swim in the pond.
      - script: আপনি সাঁতার জানেন?
        english: Can you (polite) swim?
  - id: dushtu
    script: দুষ্টু
    romanization: dushṭu
    english: naughty
    partOfSpeech: adjective
    usageNote: It describes children, pets and teasing friends. The mischief itself is *dushṭumi*.
    culturalNote: Parents often say it with barely hidden pride, since a *dushṭu* child is a lively one. It is far milder than calling a child bad.
    examples:
      - script: তানভীর খুব দুষ্টু ছিল।
        english: Tanvir was very naughty.
      - script: দুষ্টু মেয়ে, আমার চশমা দাও!
        english: You little rascal, give me my glasses!
  - id: mone_thaka
    script: মনে থাকা
    romanization: mone thaka
    english: to remember
    partOfSpeech: verb
    synonyms: [mone_pora]
    forms:
      - { script: মনে আছে, romanization: mone achhe, english: remember }
      - { script: মনে নেই, romanization: mone nei, english: don’t remember }
      - { script: মনে ছিল, romanization: mone chhilo, english: remembered }
    usageNote: 'A memory “stays in the mind,” so the person takes the possessive: *amar mone achhe*. “I don’t remember” is *mone nei*.'
    culturalNote: Relatives who met you once at a crowded wedding love to ask *amake mone achhe?* If you don’t, smile and ask how they have been.
    examples:
      - script: আমাকে মনে আছে?
        english: Do you remember me?
      - id: childhood_memories_mone_thaka_2
        script: নামটা আমার মনে নেই।
        english: I don’t remember the name.
exercises:
  - { type: flashcard, word: chhotobela }
  - { type: matching, words: [math, ghuri, shatar, dushtu, mone_thaka] }
  - { type: listening, word: math, distractors: [pukur, chhad, gachh] }
  - { type: multipleChoice, word: ghuri, optionLanguage: bengali, distractors: [pakhi, nouka, chhata] }
  - type: multipleChoice
    sentence: childhood_memories_shatar_1
    words: [shatar]
    distractors:
      - script: আমরা পুকুরে সাঁতার কাটব।
        english: We’ll swim in the pond.
      - script: আমরা পুকুরে মাছ ধরতাম।
        english: We used to fish in the pond.
      - script: ওরা নদীতে সাঁতার কাটত।
        english: They used to swim in the river.
  - type: fillBlank
    sentence: childhood_memories_chhotobela_1
    words: [chhotobela]
    gap: থাকতাম
    distractors: [থাকতেন, থাকত, থাকব]
  - type: fillBlank
    sentence: childhood_memories_mone_thaka_2
    words: [mone_thaka]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: listening
    sentence: childhood_memories_ghuri_2
    words: [ghuri]
    distractors:
      - script: বাবা আমাকে ঘুড়ি কিনে দিতেন।
        english: Dad used to buy me kites.
      - script: মা আমাকে জামা বানিয়ে দিতেন।
        english: Mom used to make clothes for me.
      - script: বাবা আমাকে মাঠে নিয়ে যেতেন।
        english: Dad used to take me to the field.
  - type: sentenceBuilding
    sentence:
      script: ছোটবেলায় আমি মাছ খেতাম না।
      english: As a child I didn’t use to eat fish.
    words: [chhotobela]
    placedTileCount: 2
    spareTiles: [খেতেন, খাব]
  - type: dialogue
    setting: Karim brings out an old photo album
    turns:
      - speaker: karim
        script: এই দেখো@dêkho, আমাদের গ্রাম। এই নদীতে রোজ সাঁতার কাটতাম।
        english: Look, this is our village. I used to swim in this river every day.
      - intent: Ask if he was very naughty as a child
        word: dushtu
        script: ছোটবেলায় আপনি কি খুব দুষ্টু ছিলেন?
        english: Were you (polite) very naughty as a child?
        distractors:
          - script: ছোটবেলায় আপনি কি খুব অসুস্থ ছিলেন?
            english: Were you (polite) very sick as a child?
      - speaker: karim
        script: ভীষণ! স্কুলে না গিয়ে ঘুড়ি ওড়াতাম। তুমি কী করতে?
        english: Terribly! I’d fly kites instead of going to school. What did you use to do?
      - intent: Say you used to play in the field all day
        word: math
        script: আমি সারাদিন মাঠে খেলতাম।
        english: I used to play in the field all day.
        distractors:
          - script: আমি সারাদিন মাঠে খেলব।
            english: I’ll play in the field all day.
          - script: আপনি সারাদিন মাঠে খেলতেন।
            english: You (polite) used to play in the field all day.
      - speaker: karim
        script: ভালো! স্কুলের কথাটা কিন্তু তানভীরকে বোলো না।
        english: Good! But don’t tell Tanvir the part about school.
