id: order_a_meal
title: Order a meal
goal: Order main dishes for the table.
grammar: []
tip:
  title: Name a dish by what it is made of.
  text: 'The main ingredient comes first, in the possessive: *murgir mangsho* is chicken, and *machher tôrkari* is fish curry. Count servings with *pleṭ* and single pieces with *-ṭa*, then finish with *din*: *êk pleṭ bhat ar duṭo ruṭi din*.'
words:
  - id: mangsho
    script: মাংস
    romanization: mangsho
    english: meat
    partOfSpeech: noun
    usageNote: 'Name the animal in the possessive: *murgir mangsho* is chicken, *khashir mangsho* is goat and *gorur mangsho* is beef.'
    culturalNote: Muslims avoid pork and most Hindus avoid beef, so chicken or goat is the safe choice for a mixed table. Many Muslim families say *gosht* for meat.
    examples:
      - id: order_a_meal_mangsho_1
        script: এটা কীসের মাংস?
        english: What kind of meat is this?
      - script: আমি গরুর মাংস খাই না।
        english: I don’t eat beef.
  - id: murgi
    script: মুরগি
    romanization: murgi
    english: chicken
    partOfSpeech: noun
    usageNote: The word covers both the live bird and the meat. On menus, dishes such as rolls and cutlets use the English “chicken.”
    culturalNote: Markets sell chickens live. The lean village bird, *deshi murgi*, costs more than a farmed one and is thought to taste better.
    examples:
      - id: order_a_meal_murgi_1
        script: মুরগির মাংস আছে?
        english: Do you have chicken?
      - script: বাজার থেকে@theke একটা মুরগি এনেছি।
        english: I’ve brought a chicken from the market.
  - id: ilish
    script: ইলিশ
    romanization: ilish
    english: hilsa
    partOfSpeech: noun
    searchTerms: [fish]
    usageNote: People often add *machh* after it. *shorshe ilish*, cooked in mustard paste, is the dish to ask for; eat slowly, as it is full of fine bones.
    culturalNote: Hilsa is the national fish of Bangladesh and the great monsoon treat on both sides of the border. Whether the Padma’s or the Ganges’s is better is a favorite argument.
    examples:
      - id: order_a_meal_ilish_1
        script: ইলিশ আমার প্রিয় মাছ।
        english: Hilsa is my favorite fish.
      - id: order_a_meal_ilish_2
        script: এবার ইলিশের দাম খুব বেশি।
        english: Hilsa is very expensive this year.
  - id: biriyani
    script: বিরিয়ানি
    romanization: biriyani
    english: biryani
    partOfSpeech: noun
    usageNote: Order it by the *pleṭ*. Many shops also sell a half portion, *haf pleṭ*.
    culturalNote: Dhaka is proud of its *kacchi*, in which raw marinated goat cooks together with the rice. Kolkata’s version is lighter in spice and is judged by its potato.
    examples:
      - id: order_a_meal_biriyani_1
        script: দুই প্লেট বিরিয়ানি দিন@dewa।
        english: Two plates of biryani, please.
      - script: বিরিয়ানির আলুটা দারুণ!
        english: The potato in the biryani is wonderful!
  - id: ruti
    script: রুটি
    romanization: ruṭi
    english: flatbread
    partOfSpeech: noun
    searchTerms: [bread, roti]
    usageNote: Count pieces with *-ṭa*. On its own it means flatbread; a sliced loaf is *pauruṭi*.
    culturalNote: Rice rules at lunch, but *ruṭi* is a common breakfast in Bangladesh and a common supper in Kolkata. Tear off a piece with your right hand and scoop with it.
    examples:
      - script: ভাত খাবেন, নাকি রুটি?
        english: Will you have rice or flatbread? (polite)
      - script: আরও দুটো রুটি লাগবে।
        english: We need two more flatbreads.
  - id: plet
    script: প্লেট
    romanization: pleṭ
    english: plate
    partOfSpeech: noun
    usageNote: 'After a number it means a serving: *êk pleṭ bhat*. With *-ṭa*, as in *êkṭa pleṭ*, you are asking for the plate itself.'
    culturalNote: The traditional plate is a rimmed metal *thala*. Once you start eating from yours, keep that hand away from the shared serving spoons.
    examples:
      - script: এক প্লেট ভাত কত?
        english: How much is a plate of rice?
      - script: একটা খালি প্লেট দেবেন?
        english: Could I have an empty plate? (polite)
  - id: torkari
    script: তরকারি
    romanization: tôrkari
    english: curry
    partOfSpeech: noun
    synonyms: [shobji]
    usageNote: 'Put the main ingredient before it, in the possessive: *alur tôrkari*. A thin, soupy curry is a *jhol*.'
    culturalNote: In Bangladesh it can be any cooked dish eaten with rice, fish and meat included. In West Bengal it usually suggests vegetables.
    examples:
      - id: order_a_meal_torkari_1
        script: আলুর তরকারিটা খুব ভালো হয়েছে।
        english: The potato curry has turned out very well.
      - script: আরেকটু তরকারি নিন।
        english: Please have a little more curry.
exercises:
  - type: multipleChoice
    word: mangsho
    distractors: [machh, dim, shobji]
  - type: flashcard
    word: ilish
  - type: matching
    words: [murgi, ruti, torkari, plet, biriyani]
  - type: listening
    word: ruti
    distractors: [bhat, dal, murgi]
  - type: multipleChoice
    sentence: order_a_meal_mangsho_1
    words: [mangsho]
    distractors:
      - script: এটা কীসের তরকারি?
        english: What kind of curry is this?
      - script: এটা কী মাছ?
        english: What kind of fish is this?
      - script: মাংসের দাম কত?
        english: How much is the meat?
  - type: fillBlank
    sentence: order_a_meal_murgi_1
    words: [murgi]
    gap: মুরগির
    distractors: [মুরগিকে, মুরগিতে]
  - type: sentenceBuilding
    sentence: order_a_meal_biriyani_1
    words: [biriyani, plet]
    placedTileCount: 1
    spareTiles: [গ্লাস]
  - type: listening
    sentence: order_a_meal_ilish_2
    words: [ilish]
    distractors:
      - order_a_meal_ilish_1
      - script: এবার মুরগির দাম খুব কম।
        english: Chicken is very cheap this year.
      - script: আজ বাজারে ইলিশ নেই।
        english: There’s no hilsa at the market today.
  - type: fillBlank
    sentence: order_a_meal_torkari_1
    words: [torkari]
    gap: হয়েছে
    distractors: [হয়েছি, হয়েছেন]
  - type: dialogue
    setting: Ordering lunch for yourself and a friend
    turns:
      - speaker: waiter
        script: আজ ইলিশ আছে, মুরগি আছে, বিরিয়ানিও আছে। কী দেব?
        english: Today we have hilsa, chicken and biryani too. What can I get you?
      - intent: Order two plates of rice and hilsa
        word: ilish
        sentence:
          script: দুই প্লেট ভাত আর ইলিশ দিন@dewa।
          english: Two plates of rice and hilsa, please.
        distractors:
          - script: দুই প্লেট ভাত আর মুরগি দিন@dewa।
            english: Two plates of rice and chicken, please.
          - script: <চারটা|চারটে> রুটি আর ইলিশ দিন@dewa।
            english: Four flatbreads and hilsa, please.
      - speaker: waiter
        script: আর কিছু লাগবে?
        english: Will you need anything else?
      - intent: Ask whether they have potato curry
        word: torkari
        sentence:
          script: আলুর তরকারি হবে?
          english: Do you have potato curry?
        distractors:
          - script: মুরগির মাংস হবে?
            english: Do you have chicken?
      - speaker: waiter
        script: হবে। ইলিশটা আস্তে খাবেন, অনেক কাঁটা!
        english: We do. Eat the hilsa slowly; it has a lot of bones!
