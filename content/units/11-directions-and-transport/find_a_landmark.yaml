id: find_a_landmark
title: Is it near here?
goal: Find a place by its landmarks.
grammar: []
tip:
  title: The landmark comes first.
  text: 'Give the landmark its possessive ending, then say where: *moshjider shamne*, “in front of the mosque,” or *mondirer pechhone*, “behind the temple.” Add *-i* for “right there,” as in *moṛer kachhei*, “right by the corner.”'
words:
  - id: shamne
    script: সামনে
    romanization: shamne
    english: in front, ahead
    partOfSpeech: postposition
    forms:
      - { script: সামনের, romanization: shamner, english: 'next, the one ahead' }
      - { script: সামনেই, romanization: shamnei, english: just ahead }
    usageNote: 'After a possessive it means “in front of,” and alone it means “up ahead.” *shamner* also works for time: *shamner mashe* is “next month.”'
    culturalNote: A cheerful *ei to shamnei*, “it’s just ahead,” can cover anything from ten steps to ten minutes. Ask again as you go.
    examples:
      - script: আমি দোকানের সামনে আছি।
        english: I’m in front of the shop.
      - script: আর একটু সামনে যান।
        english: Go a little farther ahead.
  - id: pechhone
    script: পেছনে
    romanization: pechhone
    english: behind
    partOfSpeech: postposition
    forms:
      - { script: পেছনের, romanization: pechhoner, english: the one behind }
    usageNote: 'The thing in front takes the possessive: *amar pechhone*, “behind me.” You will also hear *pichhone*.'
    culturalNote: To “stick behind” someone, *pechhone laga*, is to tease or pester them, a favorite pastime among cousins.
    examples:
      - script: বাজারের পেছনে একটা ফার্মেসি আছে।
        english: There’s a pharmacy behind the market.
      - script: আমি পেছনে বসব।
        english: I’ll sit in the back.
  - id: mor
    script: মোড়
    romanization: moṛ
    english: intersection, corner
    partOfSpeech: noun
    usageNote: “At the corner” is *moṛe*. End with a quick flap of the tongue, curled back.
    culturalNote: Big intersections have names that serve as addresses, like Dhaka’s Shahbag *moṛ* and Kolkata’s Gariahat *moṛ*. Small ones usually have a tea stall.
    examples:
      - script: সামনের মোড়ে ডান দিকে যাবেন।
        english: Go right at the next corner.
      - script: মোড়ের দোকানের চা খুব ভালো।
        english: The tea at the corner shop is very good.
  - id: moshjid
    script: মসজিদ
    romanization: moshjid
    english: mosque
    partOfSpeech: noun
    usageNote: Say *moshjide* for both “at” and “to” the mosque, and *moshjider* before a word like *pashe*.
    culturalNote: Dhaka is known as the city of mosques, and Kolkata has the great Nakhoda Mosque. Ask before going in, since not every mosque admits visitors or has space for women, then remove your shoes.
    examples:
      - script: বাবা মসজিদে গেছেন।
        english: Dad has gone to the mosque.
      - script: এই মসজিদটা অনেক পুরোনো।
        english: This mosque is very old.
  - id: mondir
    script: মন্দির
    romanization: mondir
    english: temple
    partOfSpeech: noun
    usageNote: It is used for Hindu and Buddhist temples. The deity’s name goes in front, as in *kali mondir*.
    culturalNote: Dakshineswar near Kolkata and Dhakeshwari in Dhaka are among the best known. Leave your shoes outside, and take any offered sweet with your right hand.
    examples:
      - script: মন্দিরটা কখন খোলে?
        english: When does the temple open?
      - script: মন্দিরের বাইরে <জুতা|জুতো> রাখুন।
        english: Leave your shoes outside the temple.
  - id: thikana
    script: ঠিকানা
    romanization: ṭhikana
    english: address
    partOfSpeech: noun
    usageNote: 'Ask for it with *ki*, as you would a name: *apnar ṭhikana ki?* It has nothing to do with addressing a person.'
    culturalNote: House numbers don’t always run in order, so a useful address includes a landmark, such as a school, a mosque or a sweet shop.
    examples:
      - script: ঠিকানাটা একটু লিখে দেবেন?
        english: Could you write down the address?
      - script: এটা আমাদের নতুন ঠিকানা।
        english: This is our new address.
exercises:
  - { type: listening, word: moshjid, distractors: [mondir, bajar, ofish] }
  - { type: multipleChoice, word: thikana, distractors: [mor, rasta, chabi] }
  - { type: matching, words: [shamne, pechhone, pashe, mor, mondir] }
  - { type: flashcard, word: mor }
  - type: multipleChoice
    sentence:
      script: বাড়িটা মন্দিরের পেছনে।
      english: The house is behind the temple.
    words: [pechhone, mondir]
    optionLanguage: bengali
    distractors:
      - script: মন্দিরটা বাড়ির পেছনে।
        english: The temple is behind the house.
      - script: বাড়িটা মন্দিরের সামনে।
        english: The house is in front of the temple.
      - script: বাড়িটা মসজিদের পেছনে।
        english: The house is behind the mosque.
  - type: fillBlank
    sentence:
      script: আমি মসজিদের সামনে আছি।
      english: I’m in front of the mosque.
    words: [moshjid, shamne]
    gap: মসজিদের
    distractors: [মসজিদে, মসজিদটা]
  - type: listening
    sentence:
      script: সামনের মোড়ে একটা ফার্মেসি আছে।
      english: There’s a pharmacy at the next corner.
    words: [mor]
    distractors:
      - script: সামনের মোড়ে একটা মন্দির আছে।
        english: There’s a temple at the next corner.
      - script: পেছনের রাস্তায় একটা ফার্মেসি আছে।
        english: There’s a pharmacy on the street behind.
      - script: এই মোড়ে কোনো দোকান নেই।
        english: There’s no shop at this corner.
  - type: sentenceBuilding
    sentence:
      script: আমি ওর ঠিকানা জানি না।
      english: I don’t know her address.
    words: [thikana]
    placedTileCount: 1
    spareTiles: [ওকে, জানেন]
  - type: fillBlank
    sentence:
      script: আমার পেছনে আসুন।
      english: Follow me. (polite)
    words: [pechhone]
    gap: আমার
    distractors: [আমি, আমাকে]
  - type: dialogue
    setting: In Kolkata, looking for Amit’s bookshop with his address in hand
    turns:
      - intent: Ask where this address is
        word: thikana
        script: দাদা, এই ঠিকানাটা কোথায়?
        english: Excuse me, where is this address?
        distractors:
          - script: দাদা, এই বইটার দাম কত?
            english: Excuse me, how much is this book?
      - speaker: shopkeeper
        script: দেখি। অমিতের বইয়ের দোকান? সামনের মোড়ে, মন্দিরের কাছে।
        english: Let me see. Amit’s bookshop? At the next corner, near the temple.
      - intent: Ask whether it is in front of the temple
        word: shamne
        script: দোকানটা কি মন্দিরের সামনে?
        english: Is the shop in front of the temple?
        distractors:
          - script: দোকানটা কি মন্দিরের পেছনে?
            english: Is the shop behind the temple?
          - script: দোকানটা কি মসজিদের সামনে?
            english: Is the shop in front of the mosque?
      - speaker: shopkeeper
        script: না, ঠিক পেছনে। কিন্তু অমিত তো এখানেই, চা খাচ্ছে!
        english: No, right behind it. But Amit’s right here, having tea!
