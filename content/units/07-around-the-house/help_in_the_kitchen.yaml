id: help_in_the_kitchen
title: Help in the kitchen
goal: Offer to help with the cooking.
grammar: []
tip:
  title: Offer help by asking in the future.
  text: 'The “I” form of the future, said as a question, means “shall I?”: *pẽyaj kaṭbo?* is “shall I cut the onions?” Many verbs are a noun plus *kôra*, and only *kôra* changes, so *shahajjo kôra* becomes *shahajjo korbo?* The person you help takes *-ke*: *apnake shahajjo korbo?*'
words:
  - id: ranna_kora
    script: রান্না করা
    romanization: ranna kôra
    english: to cook
    partOfSpeech: verb
    forms:
      - { script: রান্না, romanization: ranna, english: cooking }
    usageNote: The dish goes first, as in *machh ranna korchhi*. By itself *ranna* is “cooking,” so *apnar ranna* is the food you make.
    culturalNote: Many households cook fresh every day, and the cook watches your first mouthful closely. Praise the *ranna* early and name the dish you like best.
    examples:
      - script: কী রান্না করছেন?
        english: What are you cooking? (polite)
      - script: আপনার রান্না দারুণ!
        english: Your cooking is wonderful! (polite)
  - id: shahajjo_kora
    script: সাহায্য করা
    romanization: shahajjo kôra
    english: to help
    partOfSpeech: verb
    forms:
      - { script: সাহায্য, romanization: shahajjo, english: help }
    usageNote: 'The person helped takes *-ke*: *amake shahajjo korun*. Adding *ekṭu* turns an urgent plea into a small favor.'
    culturalNote: Hosts usually wave away a guest’s first offer of help. Offer again, and name one small job that you could do.
    examples:
      - id: help_in_the_kitchen_shall_i_help
        script: আমি একটু সাহায্য করব?
        english: Shall I give you a hand?
      - id: help_in_the_kitchen_help_me
        script: আমাকে একটু সাহায্য করবেন?
        english: Could you help me a little? (polite)
  - id: kata
    script: কাটা
    romanization: kaṭa
    english: to cut, to pass (of time)
    partOfSpeech: verb
    usageNote: It serves for vegetables, hair and nails, for buying a ticket, and for a day or a year going by. Keep the vowel clear of the nose, since *kãṭa* is a thorn or a fish bone.
    culturalNote: Many cooks slice on a *bõṭi*, an upright curved blade on a base that rests on the floor. The blade stays still and the food moves.
    examples:
      - id: help_in_the_kitchen_cutting_mango
        script: মা আম কাটছেন।
        english: Mom is cutting a mango.
      - script: কাল চুল কাটব।
        english: I’m getting a haircut tomorrow.
  - id: ana
    script: আনা
    romanization: ana
    english: to bring
    partOfSpeech: verb
    usageNote: Use it for things and people alike. *anchhi*, “I’m bringing it,” is what you call out as you go to get something.
    culturalNote: Ask *ki anbo?* before a visit and you will be told to bring nothing. Most people arrive with a box of sweets anyway.
    examples:
      - id: help_in_the_kitchen_bringing_tea
        script: বসুন, চা আনছি।
        english: Have a seat, I’ll bring some tea. (polite)
      - script: তোমার জন্য কী আনব?
        english: What shall I bring for you? (familiar)
  - id: peyaj
    script: পেঁয়াজ
    romanization: pẽyaj
    english: onion
    partOfSpeech: noun
    usageNote: 'The first vowel goes through the nose. No plural is needed: *pẽyaj kaṭchhi* covers one onion or ten.'
    culturalNote: Most meat dishes begin with frying onions. Traditional Hindu vegetarian cooking, though, leaves out both onion and garlic.
    examples:
      - id: help_in_the_kitchen_cut_onion
        script: পেঁয়াজ কাটব?
        english: Shall I cut the onions?
      - script: দিদি পেঁয়াজ খান@khawa না।
        english: My older sister doesn’t eat onions.
  - id: lobon
    script: লবণ
    romanization: lôbon
    english: salt
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নুন, romanization: nun }
    usageNote: You “give” salt to a dish, with *dewa*. *lôbon* is usual in Bangladesh and *nun* in West Bengal, and both are understood everywhere.
    culturalNote: A pinch often goes on the rim of the plate, beside a wedge of lime and a green chili. To have eaten someone’s *nun* is to owe them loyalty.
    examples:
      - id: help_in_the_kitchen_pass_salt
        script: <লবণটা|নুনটা> একটু দেবেন?
        english: Could you pass the salt? (polite)
      - script: ডালে <লবণ|নুন> একটু কম।
        english: The dal is a little short of salt.
exercises:
  - { type: multipleChoice, word: peyaj, distractors: [am, machh, dal] }
  - { type: listening, word: lobon, distractors: [chini, dudh, holud] }
  - { type: matching, words: [ranna_kora, shahajjo_kora, kata, ana, rakha] }
  - type: listening
    sentence: help_in_the_kitchen_bringing_tea
    words: [ana]
    distractors:
      - script: বসুন, ভাত আনছি।
        english: Have a seat, I’ll bring the rice. (polite)
      - script: আসুন, চা খাই।
        english: Come, let’s have tea. (polite)
      - script: বসুন, আম কাটছি।
        english: Have a seat, I’ll cut some mango. (polite)
  - type: fillBlank
    sentence: help_in_the_kitchen_help_me
    words: [shahajjo_kora]
    gap: আমাকে
    distractors: [আমি, আমরা]
  - type: multipleChoice
    sentence: help_in_the_kitchen_pass_salt
    words: [lobon]
    optionLanguage: bengali
    distractors:
      - script: চিনিটা একটু দেবেন?
        english: Could you pass the sugar? (polite)
      - script: <লবণ|নুন> একটু কম দেবেন?
        english: Could you put in a little less salt? (polite)
      - script: ডালটা একটু দেবেন?
        english: Could you pass the dal? (polite)
  - type: sentenceBuilding
    sentence:
      script: আমি মাছ রান্না করতে পারি।
      english: I can cook fish.
    words: [ranna_kora]
    placedTileCount: 2
    spareTiles: [পারেন, কাটতে]
  - type: fillBlank
    sentence: help_in_the_kitchen_cutting_mango
    words: [kata]
    gap: কাটছেন
    distractors: [কাটছি, কাটছ]
  - type: sentenceBuilding
    sentence:
      script: রান্নাঘর থেকে@theke একটা পেঁয়াজ আনো।
      english: Bring one onion from the kitchen. (familiar)
    words: [ana]
    placedTileCount: 2
    spareTiles: [কাটো, দুটো]
  - type: dialogue
    setting: Amit is making lunch
    turns:
      - speaker: amit
        script: আজ আমি মাছ রান্না করছি। অনেক কাজ!
        english: I’m cooking fish today. There’s a lot to do!
      - intent: Offer to help
        word: shahajjo_kora
        sentence: help_in_the_kitchen_shall_i_help
        distractors:
          - script: আমি একটু বসব?
            english: Shall I sit down for a bit?
          - script: আমি একটু পরে@pore আসব?
            english: Shall I come a little later?
      - speaker: amit
        script: সত্যি? তাহলে তো খুব ভালো হয়।
        english: Really? That would be great.
      - intent: Offer to cut the onions
        word: peyaj
        sentence: help_in_the_kitchen_cut_onion
        distractors:
          - script: পেঁয়াজ আনব?
            english: Shall I bring onions?
          - script: মাছ কাটব?
            english: Shall I cut the fish?
      - speaker: amit
        script: হ্যাঁ, পাঁচটা। আজ আর আমাকে কাঁদতে হবে না!
        english: Yes, five. I won’t have to be the one crying today!
