id: explain_your_diet
title: No chili, please
goal: Say what you can’t eat.
grammar: []
tip:
  title: Cooks “give” ingredients, so ask them not to.
  text: 'Adding something to a dish is *dewa*, and a polite “don’t” is the future plus *na*: *badam deben na*, “please don’t put in nuts.” State what you never eat in the simple present, as in *ami mangsho khai na*. For an allergy, the food takes the “in” ending: *amar badame êlarji achhe*.'
words:
  - id: morich
    script: মরিচ
    romanization: morich
    english: chili
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: লঙ্কা, romanization: lôngka }
    searchTerms: [chilli, pepper]
    usageNote: This is the chili itself, *morich* in Bangladesh and *lôngka* in West Bengal; the heat it gives is *jhal*. Put *kãcha*, raw, in front for a fresh green one.
    culturalNote: A whole green chili often comes beside the rice, to be nibbled between mouthfuls. Nobody will mind if you leave it.
    examples:
      - id: explain_your_diet_morich_1
        script: <মরিচ|লঙ্কা> দেবেন না।
        english: Please don’t put in any chili.
      - script: এই <মরিচটা|লঙ্কাটা> ভীষণ ঝাল!
        english: This chili is terribly hot!
  - id: niramish
    script: নিরামিষ
    romanization: niramish
    english: vegetarian
    partOfSpeech: adjective
    usageNote: It describes food rather than people, so say *ami niramish khai*, “I eat vegetarian.” It is safest to add that you do not eat fish.
    culturalNote: In traditional Hindu kitchens it rules out onion and garlic as well as meat, fish and eggs. In Bangladesh it is also the name of a mixed vegetable dish.
    examples:
      - id: explain_your_diet_niramish_1
        script: আমি নিরামিষ খাই।
        english: I’m a vegetarian.
      - script: নিরামিষ কী কী আছে?
        english: What vegetarian dishes do you have?
  - id: tel
    script: তেল
    romanization: tel
    english: oil
    partOfSpeech: noun
    usageNote: One word covers cooking oil, hair oil and fuel. *kôm tele* means “with little oil.”
    culturalNote: Pungent mustard oil gives much Bengali food its character. To “give oil” to a person, *tel dewa*, is to butter them up.
    examples:
      - script: তেল একটু কম দেবেন।
        english: Please use a little less oil.
      - script: রিনা চুলে তেল দিচ্ছে।
        english: Rina is oiling her hair.
  - id: badam
    script: বাদাম
    romanization: badam
    english: nuts, peanuts
    partOfSpeech: noun
    usageNote: Alone it usually suggests peanuts. Cashews are *kaju badam*, so name each kind if you have an allergy.
    culturalNote: Vendors sell warm roasted peanuts in parks and on trains. Nuts also turn up unannounced in korma, puffed-rice snacks and desserts.
    examples:
      - id: explain_your_diet_badam_1
        script: এতে কি বাদাম আছে?
        english: Are there nuts in this?
      - script: দশ টাকার বাদাম দিন@dewa।
        english: Ten <taka’s|rupees’> worth of peanuts, please.
  - id: elarji
    script: অ্যালার্জি
    romanization: êlarji
    english: allergy
    partOfSpeech: noun
    usageNote: 'You take the possessive and the food takes *-e* or *-te*: *amar ḍime êlarji*, “I’m allergic to eggs.”'
    culturalNote: People often use the word for mild itching blamed on eggplant, shrimp or beef. If yours is dangerous, say plainly that even a little will make you very ill.
    examples:
      - id: explain_your_diet_elarji_1
        script: আমার বাদামে অ্যালার্জি আছে।
        english: I’m allergic to nuts.
      - script: আপনার কোনো অ্যালার্জি আছে?
        english: Do you have any allergies? (polite)
  - id: bad_dewa
    script: বাদ দেওয়া
    romanization: bad dewa
    english: to leave out
    partOfSpeech: verb
    searchTerms: [skip]
    usageNote: Name the thing first, then change only *dewa*. *bad diye* means “leaving out,” so *pẽyaj bad diye* is “without onion.”
    culturalNote: Among friends, *bad dao* means “forget it” and closes a subject that is going nowhere.
    examples:
      - id: explain_your_diet_bad_dewa_1
        script: পেঁয়াজটা বাদ দিন।
        english: Please leave out the onion.
      - script: আমি চায়ে চিনি@chini বাদ দিয়েছি।
        english: I’ve given up sugar in my tea.
exercises:
  - type: flashcard
    word: niramish
  - type: listening
    word: morich
    distractors: [peyaj, lobon, tel]
  - type: multipleChoice
    word: bad_dewa
    distractors: [joma_dewa, ranna_kora, bebohar_kora]
  - type: matching
    words: [tel, badam, elarji, morich, niramish]
  - type: listening
    sentence: explain_your_diet_badam_1
    words: [badam]
    distractors:
      - script: এতে কি ডিম আছে?
        english: Is there egg in this?
      - script: এতে কি মাংস আছে?
        english: Is there meat in this?
      - script: এটা কি নিরামিষ?
        english: Is this vegetarian?
  - type: fillBlank
    sentence: explain_your_diet_elarji_1
    words: [elarji]
    gap: আমার
    distractors: [আমি, আমাকে]
  - type: sentenceBuilding
    sentence: explain_your_diet_morich_1
    words: [morich]
    spareTiles: [তেল, দিন@dewa]
  - type: fillBlank
    sentence: explain_your_diet_niramish_1
    words: [niramish]
    gap: খাই
    distractors: [খান, খায়]
  - type: sentenceBuilding
    sentence: explain_your_diet_bad_dewa_1
    words: [bad_dewa]
    spareTiles: [তেল]
  - type: dialogue
    setting: Checking a dish before you order
    turns:
      - speaker: waiter
        script: আমাদের মুরগিটা খুব ভালো। দেব?
        english: Our chicken is very good. Shall I bring some?
      - intent: Say that you are a vegetarian
        word: niramish
        sentence:
          script: না, আমি নিরামিষ খাই।
          english: No, I’m a vegetarian.
        distractors:
          - script: না, আমি শুধু মাছ খাই।
            english: No, I only eat fish.
      - speaker: waiter
        script: তাহলে সবজি নিন। ওপরে একটু বাদাম থাকে।
        english: Then have the vegetables. There are a few nuts on top.
      - intent: Explain your allergy, and ask him to leave the nuts out
        word: elarji
        sentence:
          script: আমার বাদামে অ্যালার্জি আছে। ওটা বাদ দিন।
          english: I’m allergic to nuts. Please leave them out.
        distractors:
          - script: আমার বাদাম ভালো লাগে। একটু বেশি দিন@dewa।
            english: I like nuts. Please put in a little extra.
          - script: আমার ডিমে অ্যালার্জি আছে। ওটা বাদ দিন।
            english: I’m allergic to eggs. Please leave them out.
      - speaker: waiter
        script: আগে বলে@bole ভালো করেছেন। বাদাম একদম দেব না।
        english: I’m glad you told me first. I won’t put in any nuts at all.
