id: ask_for_a_drink
title: Ask for a drink
goal: Ask a host for something to drink.
grammar: [polite_request, objective]
tip:
  title: Say who gets it, then what, then “give.”
  text: 'A polite request ends in *-un*, or just *-n* on a short verb: *bolun*, *nin*, *din*. The person who receives something takes *-ke*, so *ami* becomes *amake* and *baba* becomes *babake*. Together they make *amake êk kap cha din*, “please give me a cup of tea.”'
words:
  - id: dewa
    script: দেওয়া
    romanization: dewa
    english: to give
    partOfSpeech: verb
    usageNote: The polite request is *din*, and the person receiving takes *-ke*. Don’t confuse it with *nin*, “please take.”
    culturalNote: “Give me” is not rude in Bengali, and *din* is how everyone orders at a stall or a shop. In someone’s home, soften it with *ekṭu*.
    examples:
      - id: ask_for_a_drink_please_give_me_some_water
        script: আমাকে একটু <পানি|জল> দিন@dewa।
        english: Please give me some water. (polite)
      - id: ask_for_a_drink_please_give_dad_some_tea
        script: বাবাকে চা দিন@dewa।
        english: Please give Dad some tea. (polite)
  - id: ek
    script: এক
    romanization: êk
    english: one
    partOfSpeech: number
    searchTerms: ['1', ১]
    forms:
      - { script: একটা, romanization: êkṭa, english: 'one, a (thing)' }
      - { script: একজন, romanization: êkjôn, english: 'one, a (person)', grammar: classifier }
    usageNote: Use plain *êk* before a measure, as in *êk kap*. For a single object, say *êkṭa*, which also does the job of “a.”
    culturalNote: '*êk miniṭ* is what people say when they need you to wait. As with “one second” in English, nobody is timing it.'
    examples:
      - id: ask_for_a_drink_a_cup_of_tea_please
        script: এক কাপ চা দিন@dewa।
        english: A cup of tea, please. (polite)
      - id: ask_for_a_drink_please_take_one_sweet
        script: একটা মিষ্টি নিন।
        english: Please take one sweet. (polite)
  - id: kap
    script: কাপ
    romanization: kap
    english: cup
    partOfSpeech: noun
    usageNote: 'There is no word for “of” after it: *êk kap cha* is “a cup of tea.” The vowel is the a of “father.”'
    culturalNote: A tea-stall cup holds only a few sips, so a second round is common. At home, guests usually get the good cups and saucers, with biscuits on the side.
    examples:
      - script: আর এক কাপ চা?
        english: Another cup of tea?
      - script: এটা কার কাপ?
        english: Whose cup is this?
  - id: chini
    script: চিনি
    romanization: chini
    english: sugar
    partOfSpeech: noun
    usageNote: Ask for *chini kôm*, “less sugar,” or *chini chhaṛa*, “without sugar.” The same sounds also mean “I know” a person or place.
    culturalNote: Tea is often sweetened in the pot, so speak up before it is made. Many people skip sugar for their health, and nobody will be offended.
    examples:
      - id: ask_for_a_drink_a_little_sugar_please
        script: একটু চিনি@chini দিন@dewa।
        english: A little sugar, please. (polite)
      - script: চায়ে কি চিনি@chini আছে?
        english: Is there sugar in the tea?
  - id: dudh
    script: দুধ
    romanization: dudh
    english: milk
    partOfSpeech: noun
    usageNote: 'Put it before *cha* to order milk tea: *dudh cha*. Say both d sounds with your tongue against your teeth.'
    culturalNote: Most Bengali sweets begin as milk, curdled into a soft cheese called *chhana*. Tea stalls in Bangladesh often use sweet condensed milk.
    examples:
      - script: এক কাপ দুধ চা দিন@dewa।
        english: A cup of milk tea, please. (polite)
      - script: দুধ খুব গরম।
        english: The milk is very hot.
  - id: thanda
    script: ঠান্ডা
    romanization: ṭhanḍa
    english: cold
    partOfSpeech: adjective
    searchTerms: [cool]
    usageNote: It describes drinks, weather and food that has gone cold. Curl your tongue back for both the *ṭh* and the *ḍ*.
    culturalNote: Ask a shopkeeper for something *ṭhanḍa* and you will be shown the soft drinks. At home, elders may warn you that chilled water brings on a sore throat.
    examples:
      - id: ask_for_a_drink_is_there_any_cold_water
        script: ঠান্ডা <পানি|জল> আছে?
        english: Is there any cold water?
      - script: চা তো ঠান্ডা!
        english: Why, the tea is cold!
  - id: jonno
    script: জন্য
    romanization: jonno
    english: for
    partOfSpeech: postposition
    usageNote: 'It comes after the person, who takes the possessive: *amar jonno*, “for me,” and *rinar jonno*, “for Rina.”'
    culturalNote: '*eṭa apnar jonno* is all you need to say when handing over a gift. The host may protest and set it aside to open later, which is politeness and not indifference.'
    examples:
      - id: ask_for_a_drink_this_is_for_you
        script: এটা আপনার জন্য।
        english: This is for you. (polite)
      - script: চায়ের জন্য ধন্যবাদ।
        english: Thank you for the tea.
exercises:
  - { type: matching, words: [kap, chini, dudh, thanda, ek] }
  - { type: listening, word: dewa, distractors: [newa, bola, kora] }
  - type: multipleChoice
    sentence: ask_for_a_drink_this_is_for_you
    words: [jonno]
    distractors:
      - script: এটা আমার জন্য।
        english: This is for me.
      - script: এটা আপনার কাপ।
        english: This is your cup. (polite)
      - script: ওটা বাবার জন্য।
        english: That is for Dad.
  - type: listening
    sentence: ask_for_a_drink_is_there_any_cold_water
    words: [thanda]
    distractors:
      - script: গরম <পানি|জল> আছে?
        english: Is there any hot water?
      - script: ঠান্ডা দুধ আছে?
        english: Is there any cold milk?
      - script: চা কি ঠান্ডা?
        english: Is the tea cold?
  - type: fillBlank
    sentence: ask_for_a_drink_please_give_me_some_water
    words: [ami, dewa]
    gap: আমাকে
    distractors: [আমি, আপনাকে]
  - type: multipleChoice
    sentence: ask_for_a_drink_a_little_sugar_please
    words: [chini, dewa]
    optionLanguage: bengali
    distractors:
      - script: একটু চিনি@chini নিন।
        english: Please take a little sugar. (polite)
      - script: একটু দুধ দিন@dewa।
        english: A little milk, please. (polite)
      - ask_for_a_drink_please_take_one_sweet
  - type: fillBlank
    sentence:
      script: এই চা মায়ের জন্য।
      english: This tea is for Mom.
    words: [jonno, ma]
    gap: মায়ের
    distractors: [মাকে, মা]
  - type: sentenceBuilding
    sentence: ask_for_a_drink_a_cup_of_tea_please
    words: [ek, kap, dewa]
    placedTileCount: 1
    spareTiles: [নিন, চিনি@chini]
  - type: sentenceBuilding
    sentence: ask_for_a_drink_please_give_dad_some_tea
    words: [dewa, baba]
    placedTileCount: 1
    spareTiles: [নিন, কাপ]
  - type: dialogue
    setting: At a tea stall with Rina on a hot afternoon
    turns:
      - speaker: shopkeeper
        script: আসুন, বসুন। কী দেব?
        english: Come and sit down. What can I get you?
      - intent: Order a cup of milk tea
        word: dudh
        script: আমাকে এক কাপ দুধ চা দিন@dewa।
        english: Please give me a cup of milk tea. (polite)
        distractors:
          - script: আমাকে এক কাপ গরম দুধ দিন@dewa।
            english: Please give me a cup of hot milk. (polite)
      - speaker: shopkeeper
        script: আর ওনার জন্য?
        english: And for her?
      - intent: Ask for cold water for her
        word: thanda
        script: ওর জন্য ঠান্ডা <পানি|জল> দিন@dewa।
        english: Cold water for her, please. (polite)
        distractors:
          - script: আমার জন্য গরম <পানি|জল> দিন@dewa।
            english: Hot water for me, please. (polite)
      - speaker: rina
        script: এই গরমে চা? তুমি তো একদম বাঙালি!
        english: Tea in this heat? You’re a true Bengali!
