id: try_street_food
title: Try street food
goal: Order snacks at a stall.
grammar: [distributive]
tip:
  title: Add kore to say “each.”
  text: 'After a price or an amount, *kore* means “apiece” or “at a time.” Ask *kôto kore?*, “how much each?”, and you may hear *dôsh ṭaka kore*. It shares things out too: *shôbaike duṭo kore din* is “give everyone two each.”'
words:
  - id: fuchka
    script: ফুচকা
    romanization: fuchka
    english: fuchka (filled crisp shells)
    partOfSpeech: noun
    searchTerms: [panipuri, puchka]
    usageNote: Put each one in your mouth whole, before the tamarind water soaks through. Say *jhal kôm* at the start if you want them mild.
    culturalNote: In Kolkata the seller fills them one at a time while customers stand around him with leaf bowls. In Dhaka they come by the plate, often topped with grated egg.
    examples:
      - script: চলো, ফুচকা খাই!
        english: Come on, let’s have fuchka! (familiar)
      - script: ফুচকায় ঝাল কম দেবেন।
        english: Please make the fuchka less spicy.
  - id: shingara
    script: শিঙাড়া
    romanization: shingaṛa
    english: samosa
    partOfSpeech: noun
    usageNote: Count them with *-ṭa*. The filling is mostly potato; in Bangladesh a *shomucha* is a different snack, flat and often filled with meat.
    culturalNote: A hot one with tea is the standard office and campus snack. Winter brings a much-loved version with cauliflower.
    examples:
      - id: try_street_food_shingara_1
        script: শিঙাড়া কত করে@kore?
        english: How much are the samosas each?
      - script: সবাইকে দুটো করে@kore শিঙাড়া দিন@dewa।
        english: Please give everyone two samosas each.
  - id: muri
    script: মুড়ি
    romanization: muṛi
    english: puffed rice
    partOfSpeech: noun
    usageNote: Tossed with mustard oil, onion and chili, it becomes *jhalmuṛi*. The mixing has its own verb, *makha*.
    culturalNote: A big shared bowl goes with evening tea in many homes. During Ramadan it is mixed with chickpeas and fritters to break the fast.
    examples:
      - script: বিকেলে আমরা চা আর মুড়ি খাই।
        english: In the afternoon we have tea and puffed rice.
      - script: মুড়িতে একটু তেল দাও।
        english: Put a little oil in the puffed rice. (familiar)
  - id: bhaja
    script: ভাজা
    romanization: bhaja
    english: to fry
    partOfSpeech: verb
    searchTerms: [fried]
    usageNote: After the name of a food it means “fried,” as in *machh bhaja*. To ask someone to fry something for you, say *bheje din*.
    culturalNote: Rain sets off a craving for fried snacks. Someone who plays innocent is said not to know how to turn over a fried fish to eat it.
    examples:
      - id: try_street_food_bhaja_1
        script: মা মাছ ভাজছেন।
        english: Mom is frying fish.
      - script: একটা ডিম ভেজে@bhaja দেবেন?
        english: Could you fry me an egg? (polite)
  - id: banano
    script: বানানো
    romanization: banano
    english: to make
    partOfSpeech: verb
    synonyms: [kora]
    usageNote: Use it for tea, snacks and anything you assemble or build. Rice and curries take *ranna kôra* instead.
    culturalNote: Having clothes made by a tailor is still ordinary, so *jama baniyechhi* usually means “I had it made,” not “I sewed it.”
    examples:
      - id: try_street_food_banano_1
        script: এটা কীভাবে বানান?
        english: How do you make this? (polite)
      - script: আমি চা বানাচ্ছি।
        english: I’m making tea.
  - id: shad
    script: স্বাদ
    romanization: shad
    english: taste
    partOfSpeech: noun
    searchTerms: [flavor]
    usageNote: The spelling has a silent b, so say just *shad*. It is a noun; “to taste” a dish is *kheye dêkha*, to eat and see.
    culturalNote: '*dudher shad ghole meṭano*, satisfying a taste for milk with buttermilk, is the idiom for making do with second best.'
    examples:
      - id: try_street_food_shad_1
        script: এটার স্বাদ কেমন?
        english: How does this taste?
      - script: মায়ের রান্নার স্বাদই আলাদা।
        english: Nothing tastes like Mom’s cooking.
exercises:
  - type: flashcard
    word: fuchka
  - type: multipleChoice
    word: muri
    distractors: [bhat, ruti, badam]
  - type: matching
    words: [shingara, bhaja, banano, shad, fuchka]
  - type: listening
    word: banano
    distractors: [bhaja, pathano, kena]
  - type: listening
    sentence: try_street_food_shad_1
    words: [shad]
    distractors:
      - script: এটার দাম কত?
        english: How much is this?
      - script: এটার নাম কী?
        english: What is this called?
      - try_street_food_banano_1
  - type: fillBlank
    sentence:
      script: ফুচকা পঞ্চাশ টাকা করে@kore।
      english: Fuchka is fifty <taka|rupees> per serving.
    words: [fuchka]
    gap: করে
    distractors: [করি, করতে]
  - type: fillBlank
    sentence: try_street_food_bhaja_1
    words: [bhaja]
    gap: ভাজছেন
    distractors: [ভাজছি, ভাজছ]
  - type: sentenceBuilding
    sentence:
      script: সবাইকে একটা করে@kore দিন@dewa।
      english: Please give everyone one each.
    words: [dewa]
    placedTileCount: 1
    spareTiles: [দুটো]
  - type: sentenceBuilding
    sentence:
      script: আমি ফুচকা বানাতে শিখছি।
      english: I’m learning to make fuchka.
    words: [banano]
    placedTileCount: 1
    spareTiles: [শিখছেন]
  - type: dialogue
    setting: At a snack stall with two friends
    turns:
      - speaker: shopkeeper
        script: গরম শিঙাড়া! এইমাত্র ভেজেছি!
        english: Hot samosas! I’ve just fried them!
      - intent: Ask how much they are each
        word: shingara
        sentence: try_street_food_shingara_1
        distractors:
          - script: শিঙাড়া <কয়টা|কটা> আছে?
            english: How many samosas are there?
          - script: মুড়ি কত করে@kore?
            english: How much is a serving of puffed rice?
      - speaker: shopkeeper
        script: দশ টাকা করে@kore। <কয়টা|কটা> দেব?
        english: Ten <taka|rupees> each. How many shall I give you?
      - intent: Ask for two each
        word: dui
        sentence:
          script: আমাদের দুটো করে@kore দিন@dewa।
          english: Give us two each, please.
        distractors:
          - script: আমাদের মোট দুটো দিন@dewa।
            english: Give us two in all, please.
      - speaker: shopkeeper
        script: নিন, নিজের হাতে বানিয়েছি। এই স্বাদ আর কোথাও পাবেন না!
        english: Here, I made them with my own hands. You won’t find this taste anywhere else!
