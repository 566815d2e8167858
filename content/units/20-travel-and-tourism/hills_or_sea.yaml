id: hills_or_sea
title: Hills or sea?
goal: Plan a trip and its cost.
grammar: []
tip:
  title: Plans hang on -le.
  text: 'Weigh each choice with the *-le* form: *ṭrene gele khôroch kôm hôbe* is “if we go by train, it will cost less.” Then say what must be done with *-te hôbe*, as in *bhore uṭhte hôbe*, “we’ll have to get up at dawn.”'
words:
  - id: pahar
    script: পাহাড়
    romanization: pahaṛ
    english: hill, mountain
    partOfSpeech: noun
    usageNote: One word does for a low hill and a Himalayan peak. *pahaṛe jawa* is to go to the hills, and *pahaṛe oṭha* is to climb one.
    culturalNote: 'Most of Bengal is flat, so hills mean vacation: Bandarban and Rangamati in Bangladesh, Darjeeling and Kalimpong in West Bengal.'
    examples:
      - script: ছুটিতে পাহাড়ে যাব।
        english: I’m going to the hills for the vacation.
      - script: এখান থেকে@theke পাহাড় দেখা যায়।
        english: You can see the mountains from here.
  - id: shomudro
    script: সমুদ্র
    romanization: shomudro
    english: sea
    partOfSpeech: noun
    searchTerms: [ocean, beach]
    usageNote: 'It often stands for a beach trip as a whole: *shomudro dekhte jawa*, “to go see the sea.” “In the sea” is *shomudre*.'
    culturalNote: Cox’s Bazar and Digha are the classic seaside trips. Most people wade in wearing ordinary clothes, and swimsuits are rare.
    examples:
      - script: আমি কখনো সমুদ্র দেখিনি।
        english: I’ve never seen the sea.
      - script: সমুদ্রের বাতাস খুব ভালো লাগছে।
        english: The sea breeze feels very good.
  - id: khoroch
    script: খরচ
    romanization: khôroch
    english: expense
    partOfSpeech: noun
    synonyms: [dam, bhara]
    searchTerms: [cost]
    usageNote: '*khôroch kôra* is to spend, and *khôroch hôwa* is to be spent. Use it for the cost of a whole trip, and *dam* for the price of one thing.'
    culturalNote: People tend to ask quite openly what your trip cost. They are usually comparing notes for their own, and a rough figure will do.
    examples:
      - id: hills_or_sea_khoroch_1
        script: মোট কত খরচ হবে?
        english: How much will it cost in all?
      - script: এত টাকা খরচ কোরো না।
        english: Don’t spend so much money. (familiar)
  - id: gochhano
    script: গোছানো
    romanization: gochhano
    english: to pack, to tidy
    partOfSpeech: verb
    usageNote: With a bag it means to pack, and with a room, to tidy. The “having done” form is *guchhiye*, as in *guchhiye nao*, “get packed.”
    culturalNote: Calling a home or a person *gochhano*, well organized, is real praise. Someone who explains things clearly is said to speak *guchhiye*.
    examples:
      - script: ব্যাগ গুছিয়ে নিয়েছি।
        english: I’ve packed my bag.
      - script: তানভীর কখনো ঘর গোছায় না।
        english: Tanvir never tidies his room.
  - id: bhor
    script: ভোর
    romanization: bhor
    english: early morning
    partOfSpeech: noun
    synonyms: [shokal, usha]
    searchTerms: [dawn]
    usageNote: It is the time around first light, before *shôkal*. Say *bhore* for “at dawn,” but put plain *bhor* before a clock time.
    culturalNote: Long road trips often start now, to get out of the city before the traffic. In Darjeeling, visitors set off in the dark to see the sunrise from Tiger Hill.
    examples:
      - script: কাল ভোরে উঠতে হবে।
        english: I have to get up at dawn tomorrow.
      - id: hills_or_sea_bhor_2
        script: ট্রেন ভোর পাঁচটায় ছাড়ে।
        english: The train leaves at five in the morning.
  - id: bebostha
    script: ব্যবস্থা
    romanization: bêbostha
    english: arrangement
    partOfSpeech: noun
    usageNote: 'What is arranged takes the possessive: *gaṛir bêbostha kôra*, “to arrange a car.” It works with verbs too, as in *thakar bêbostha*, a place to stay.'
    culturalNote: '*êkṭa bêbostha hoye jabe*, “something will be worked out,” is the standard comfort when plans go wrong. It often means that a phone call to a cousin is coming.'
    examples:
      - id: hills_or_sea_bebostha_1
        script: আমি গাড়ির ব্যবস্থা করব।
        english: I’ll arrange a car.
      - script: ওখানে থাকার ব্যবস্থা আছে?
        english: Is there anywhere to stay there?
exercises:
  - type: flashcard
    word: pahar
  - type: multipleChoice
    word: shomudro
    optionLanguage: bengali
    distractors: [nodi, pukur, akash]
  - type: listening
    word: bhor
    distractors: [bikel, dupur, rat]
  - type: matching
    words: [khoroch, gochhano, bebostha, pahar, shomudro]
  - type: multipleChoice
    sentence: hills_or_sea_khoroch_1
    words: [khoroch]
    distractors:
      - script: মোট কত সময় লাগবে?
        english: How much time will it take in all?
      - script: মোট কত লোক যাবে?
        english: How many people will go in all?
      - script: মোট কত খরচ হলো?
        english: How much did it cost in all?
  - type: fillBlank
    sentence:
      script: ট্রেনে গেলে খরচ কম হবে।
      english: If we go by train, it will cost less.
    words: [khoroch]
    gap: গেলে
    distractors: [গেলাম, যাব]
  - type: sentenceBuilding
    sentence:
      script: আমার ব্যাগ গোছানো হয়ে গেছে।
      english: My bag is all packed.
    words: [gochhano]
    placedTileCount: 1
    spareTiles: [যাবে]
  - type: listening
    sentence: hills_or_sea_bhor_2
    words: [bhor]
    distractors:
      - script: ট্রেন বিকেল পাঁচটায় ছাড়ে।
        english: The train leaves at five in the afternoon.
      - script: প্লেন ভোর পাঁচটায় ছাড়ে।
        english: The plane leaves at five in the morning.
      - script: ট্রেন ভোর পাঁচটায় পৌঁছায়।
        english: The train arrives at five in the morning.
  - type: fillBlank
    sentence: hills_or_sea_bebostha_1
    words: [bebostha]
    gap: গাড়ির
    distractors: [গাড়িতে, গাড়িকে]
  - type: dialogue
    setting: Planning a long weekend with Amit
    turns:
      - speaker: amit
        script: তিন দিন@din ছুটি। পাহাড়ে যাবে, নাকি সমুদ্রে?
        english: We have three days off. Do you want to go to the hills or the sea?
      - intent: Choose the hills and ask about the cost
        word: pahar
        sentence:
          script: পাহাড়েই চলো। কত খরচ হবে?
          english: Let’s go to the hills. How much will it cost? (familiar)
        distractors:
          - script: সমুদ্রেই চলো। কত খরচ হবে?
            english: Let’s go to the sea. How much will it cost? (familiar)
          - script: পাহাড়েই চলো। কত সময় লাগবে?
            english: Let’s go to the hills. How long will it take? (familiar)
      - speaker: amit
        script: বেশি না। থাকার ব্যবস্থা আমি করব। তবে ট্রেন কিন্তু ভোর ছটায়!
        english: Not much. I’ll arrange a place to stay. But mind you, the train is at six in the morning!
      - intent: Say that you will pack tonight, then
        word: gochhano
        sentence:
          script: তাহলে আজ রাতেই ব্যাগ গুছিয়ে রাখব।
          english: Then I’ll get my bag packed tonight.
        distractors:
          - script: তাহলে কাল ভোরেই ব্যাগ গুছিয়ে নেব।
            english: Then I’ll pack my bag at dawn tomorrow.
      - speaker: amit
        script: গরম জামা নিও। আমার ব্যাগে তো শুধু বই থাকবে!
        english: Take warm clothes. My bag will have nothing but books in it!
