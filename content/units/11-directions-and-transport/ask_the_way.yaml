id: ask_the_way
title: Ask the way
goal: Ask for directions and follow them.
grammar: []
tip:
  title: Directions end in “dike.”
  text: 'Put a side before *dike*, “toward,” and finish with the verb: *ḍan dike jan*, “go right.” Going straight needs no *dike*: *shoja jan*. To ask the way, name the place and add *kon dike?*, “in which direction?”'
words:
  - id: rasta
    script: রাস্তা
    romanization: rasta
    english: road, street
    partOfSpeech: noun
    searchTerms: [way]
    usageNote: It is both the street and the route. *rastay* means “in the street” or “on the way.”
    culturalNote: People usually ask the way several times along a route. Tea sellers and rickshaw drivers know a neighborhood best.
    examples:
      - script: এই রাস্তাটা কোথায় গেছে?
        english: Where does this road go?
      - script: আমি রাস্তা চিনি@chena না।
        english: I don’t know the way.
  - id: dan
    script: ডান
    romanization: ḍan
    english: right (side)
    partOfSpeech: adjective
    usageNote: 'It goes before a noun: *ḍan dike*, “to the right,” or *ḍan hat*, “right hand.” “Right” as in correct is *ṭhik*.'
    culturalNote: Hand over money, food and gifts with your *ḍan hat*. A person’s most trusted helper is called their right hand, too.
    examples:
      - script: ডান দিকে যান।
        english: Go right.
      - script: আমার ডান পায়ে ব্যথা।
        english: My right leg hurts.
  - id: bam
    script: বাম
    romanization: bam
    english: left (side)
    partOfSpeech: adjective
    regionalVariant: { region: westBengal, script: বাঁ, romanization: bã }
    usageNote: '*bam* and the nasal *bã* are both understood everywhere. To a driver, one word is enough: *bame* or *bãye*, “to the left.”'
    culturalNote: Traffic keeps to the left in both Bangladesh and India, so look right first when you cross, and then look both ways anyway.
    examples:
      - script: দোকানটা <বাম|বাঁ> দিকে।
        english: The shop is on the left.
      - script: তুলি@name <বাম|বাঁ> হাতে লেখে।
        english: Tuli writes with her left hand.
  - id: shoja
    script: সোজা
    romanization: shoja
    english: straight, easy
    partOfSpeech: adverb
    usageNote: Before a verb of motion it means “straight.” Said of a task, it means “easy.”
    culturalNote: A *shoja manush* is a simple, honest person, and *shoja kôtha* introduces some plain speaking.
    examples:
      - script: সোজা গিয়ে ডান দিকে যাবেন।
        english: Go straight and then to the right.
      - script: কাজটা খুব সোজা।
        english: The job is very easy.
  - id: dik
    script: দিক
    romanization: dik
    english: direction, side
    partOfSpeech: noun
    forms:
      - { script: এদিকে, romanization: edike, english: this way }
      - { script: ওদিকে, romanization: odike, english: that way }
    usageNote: You will mostly meet it as *dike*. After a place in the possessive it means “toward,” and after a time it means “around.”
    culturalNote: A shopkeeper calls you over with *edike ashun*, “come this way.” The beckoning hand is usually held palm down.
    examples:
      - script: বাজারটা কোন দিকে?
        english: Which way is the market?
      - script: বিকেলের দিকে আসুন।
        english: Come sometime in the late afternoon.
  - id: dur
    script: দূর
    romanization: dur
    english: far, distance
    partOfSpeech: adjective
    forms:
      - { script: দূরে, romanization: dure, english: far away }
    usageNote: Ask about distance with *kôto dur?* To say where something is, use *dure*, “far away.”
    culturalNote: Ask how far a place is and you will often get minutes or a rickshaw fare instead of kilometers. Snapped on its own, *dur!* means “oh, nonsense!”
    examples:
      - script: এখান থেকে@theke কত দূর?
        english: How far is it from here?
      - script: আমার বোন অনেক দূরে থাকে।
        english: My sister lives far away.
exercises:
  - { type: flashcard, word: rasta }
  - { type: matching, words: [dan, bam, shoja, dur] }
  - { type: multipleChoice, word: dik, optionLanguage: bengali, distractors: [rasta, dokan, map] }
  - { type: listening, word: shoja, distractors: [shosta, dur, aste] }
  - type: listening
    sentence:
      script: সোজা গিয়ে <বাম|বাঁ> দিকে যান।
      english: Go straight and then left. (polite)
    words: [bam, dik]
    distractors:
      - script: সোজা গিয়ে ডান দিকে যান।
        english: Go straight and then right. (polite)
      - script: এই রাস্তা দিয়ে@diye সোজা যান।
        english: Go straight along this road. (polite)
      - script: একটু <বাম|বাঁ> দিকে বসুন।
        english: Sit a little to the left. (polite)
  - type: fillBlank
    sentence:
      script: ফার্মেসিটা কোন দিকে?
      english: Which way is the pharmacy?
    words: [dik]
    gap: কোন
    distractors: [কে, কত, কখন]
  - type: multipleChoice
    sentence:
      script: বাজার বেশি দূরে না।
      english: The market isn’t very far.
    words: [dur]
    distractors:
      - script: বাজার অনেক দূরে।
        english: The market is a long way off.
      - script: বাজার এই রাস্তায় না।
        english: The market isn’t on this street.
      - script: বাজার বেশি বড় না।
        english: The market isn’t very big.
  - type: fillBlank
    sentence:
      script: দোকানটা রাস্তার ডান দিকে।
      english: The shop is on the right side of the street.
    words: [rasta, dan]
    gap: রাস্তার
    distractors: [রাস্তা, রাস্তাটা]
  - type: sentenceBuilding
    sentence:
      script: আপনার বাড়ি@bari কত দূর?
      english: How far is your home? (polite)
    words: [dur]
    placedTileCount: 1
    spareTiles: [কোন, দিকে]
  - type: dialogue
    setting: On a street corner, looking for New Market
    turns:
      - intent: Ask which way New Market is
        word: dik
        script: একটু শুনুন, নিউ মার্কেট কোন দিকে?
        english: Excuse me, which way is New Market? (polite)
        distractors:
          - script: একটু শুনুন, নিউ মার্কেট কখন খোলে?
            english: Excuse me, when does New Market open? (polite)
      - speaker: passerby
        script: আপনি তো ভুল দিকে যাচ্ছেন! ওদিকে সোজা যান, তারপর ডান দিকে।
        english: You’re going the wrong way! Go straight that way, then right.
      - intent: Ask whether it is far from here
        word: dur
        script: এখান থেকে@theke কি অনেক দূর?
        english: Is it very far from here?
        distractors:
          - script: এখান থেকে@theke কি ডান দিকে?
            english: Is it to the right from here?
          - script: ওখানে কি অনেক দোকান?
            english: Are there a lot of shops there?
      - speaker: passerby
        script: না, হেঁটে পাঁচ মিনিট।
        english: No, five minutes on foot.
      - intent: Repeat her directions to be sure
        word: shoja
        script: আগে সোজা, তারপর ডান দিকে।
        english: First straight, then right.
        distractors:
          - script: আগে সোজা, তারপর <বাম|বাঁ> দিকে।
            english: First straight, then left.
          - script: আগে ডান দিকে, তারপর সোজা।
            english: First right, then straight.
      - speaker: passerby
        script: ঠিক! আপনি তো ভালো বাংলা বলেন।
        english: That’s it! You speak Bengali well.
