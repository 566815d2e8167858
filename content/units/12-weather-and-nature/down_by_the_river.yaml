id: down_by_the_river
title: Down by the river
goal: Describe a village and its river.
grammar: []
tip:
  title: 'Set the scene: place first.'
  text: 'To say what is somewhere, start with the place and end with *achhe*: *grame êkṭa pukur achhe*, “there’s a pond in the village.” Join two nouns with the possessive, as in *nodir machh*, “river fish.” After *ônek*, a noun needs no plural ending.'
words:
  - id: nodi
    script: নদী
    romanization: nodi
    english: river
    partOfSpeech: noun
    usageNote: A river’s name comes first, as in *pôdda nodi*. “On the riverbank” is *nodir dhare* or *nodir paṛe*.
    culturalNote: The delta has hundreds of rivers, and boatmen have their own kind of song, the long, slow *bhaṭiyali*.
    examples:
      - script: এই নদীর নাম কী?
        english: What’s this river called?
      - script: বর্ষায় নদীতে অনেক <পানি|জল>।
        english: The river is full during the monsoon.
  - id: nouka
    script: নৌকা
    romanization: nouka
    english: boat
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: নৌকো, romanization: nouko }
    usageNote: It is a small wooden boat, and you board it with *oṭha*. A large passenger ferry is a *lônch*.
    culturalNote: In the monsoon, villages hold races in long, narrow boats, with dozens of rowers singing to keep time.
    examples:
      - script: আমি কখনো <নৌকায়|নৌকোয়> উঠিনি।
        english: I’ve never been on a boat.
      - script: <নৌকাটা|নৌকোটা> কখন ছাড়বে?
        english: When will the boat leave?
  - id: gram
    script: গ্রাম
    romanization: gram
    english: village
    partOfSpeech: noun
    usageNote: “In the village” is *grame*, and it also serves for “in the countryside.” At the market, the same sound is the metric gram.
    culturalNote: Many city people have a *gramer baṛi*, the family’s village home. Dhaka empties at Eid as they go back to it.
    examples:
      - script: আপনার গ্রামের বাড়ি@bari কোথায়?
        english: Where is your family’s village home?
      - script: ছুটিতে আমরা গ্রামে যাব।
        english: We’re going to the village over the holidays.
  - id: gachh
    script: গাছ
    romanization: gachh
    english: tree, plant
    partOfSpeech: noun
    usageNote: 'It covers anything from a potted chili to a banyan. Put the fruit first to name the tree: *am gachh*.'
    culturalNote: The shade of a big banyan is a traditional spot for village markets and meetings. In town, gardeners fill their roofs with pots.
    examples:
      - script: এটা কী গাছ?
        english: What kind of tree is this?
      - script: মা ছাদের গাছে <পানি|জল> দিচ্ছেন।
        english: Mom is watering the plants on the roof.
  - id: ful
    script: ফুল
    romanization: ful
    english: flower
    partOfSpeech: noun
    usageNote: 'It often follows the flower’s own name, as in *golap ful*, a rose. Blooming has a special verb: *ful fuṭechhe*.'
    culturalNote: The water lily is Bangladesh’s national flower and the night-blooming *shiuli* is West Bengal’s state flower. Marigolds decorate weddings on both sides of the border.
    examples:
      - script: এই ফুলগুলো আপনার জন্য।
        english: These flowers are for you.
      - script: গাছে অনেক ফুল এসেছে।
        english: The tree is full of flowers.
  - id: pukur
    script: পুকুর
    romanization: pukur
    english: pond
    partOfSpeech: noun
    usageNote: '*pukure* is “in the pond,” and the steps that lead down to it are the *ghaṭ*.'
    culturalNote: A village pond is bath, laundry and fish farm in one. Theft on a shameless scale is called *pukur churi*, stealing the whole pond.
    examples:
      - script: এটা আমাদের পুকুরের মাছ।
        english: This fish is from our pond.
      - script: বাচ্চারা পুকুরে <গোসল|স্নান> করছে।
        english: The children are bathing in the pond.
exercises:
  - { type: flashcard, word: gram }
  - { type: listening, word: nouka, distractors: [nodi, riksha, gari] }
  - { type: matching, words: [nodi, gachh, ful, pukur, nouka] }
  - { type: multipleChoice, word: pukur, optionLanguage: bengali, distractors: [nodi, gram, gachh] }
  - type: listening
    sentence:
      script: পুকুরের পাশে একটা আম গাছ আছে।
      english: There’s a mango tree beside the pond.
    words: [gachh, pukur]
    distractors:
      - script: বাড়ির পেছনে একটা আম গাছ আছে।
        english: There’s a mango tree behind the house.
      - script: পুকুরের পাশে একটা মন্দির আছে।
        english: There’s a temple beside the pond.
      - script: নদীর পাশে একটা ছোট গ্রাম আছে।
        english: There’s a small village beside the river.
  - type: fillBlank
    sentence:
      script: নদীর মাছ আমার খুব প্রিয়।
      english: I’m very fond of river fish.
    words: [nodi]
    gap: নদীর
    distractors: [নদী, নদীটা]
  - type: sentenceBuilding
    sentence:
      script: এই গাছে লাল ফুল হয়।
      english: This tree bears red flowers.
    words: [ful]
    placedTileCount: 2
    spareTiles: [সাদা, হই]
  - type: fillBlank
    sentence:
      script: আমাদের গ্রামে কোনো স্টেশন নেই।
      english: There’s no station in our village.
    words: [gram]
    gap: নেই
    distractors: [আছে, ছিল]
  - type: sentenceBuilding
    sentence:
      script: আমি <নৌকায়|নৌকোয়> উঠতে চাই।
      english: I want to get on the boat.
    words: [nouka]
    placedTileCount: 1
    spareTiles: [নামতে, চান]
  - type: dialogue
    setting: Karim shows you an old photograph
    turns:
      - speaker: karim
        script: এই দেখো@dêkho, আমাদের গ্রাম। বাড়ির সামনেই নদী।
        english: Look, this is our village. The river is right in front of the house.
      - intent: Ask how to get to the village
        word: gram
        script: গ্রামে কীভাবে যেতে হয়?
        english: How do you get to the village?
        distractors:
          - script: গ্রামে এখন কে থাকে?
            english: Who lives in the village now?
          - script: গ্রামে কবে যেতে হবে?
            english: When do we have to go to the village?
      - speaker: karim
        script: বরিশাল থেকে@theke লঞ্চে দুই ঘণ্টা। আর এটা আমাদের পুকুর।
        english: Two hours by ferry from Barishal. And this is our pond.
      - intent: Ask whether there are fish in the pond
        word: pukur
        script: পুকুরে কি মাছ আছে?
        english: Are there fish in the pond?
        distractors:
          - script: নদীতে কি মাছ আছে?
            english: Are there fish in the river?
          - script: পুকুরে কি ফুল আছে?
            english: Are there flowers in the pond?
      - speaker: karim
        script: অনেক! একবার তো তোমার চেয়ে@cheye বড় একটা ধরেছিলাম!
        english: Lots! Once I caught one bigger than you!
