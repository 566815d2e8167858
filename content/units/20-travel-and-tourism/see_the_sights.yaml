id: see_the_sights
title: See the sights
goal: Ask what to see and whether photos are allowed.
grammar: []
tip:
  title: Allowed or forbidden?
  text: 'Put a verb in its dictionary form before *jabe* to ask whether something may be done: *chhobi tola jabe?* is “can photos be taken?” The same form before *nishedh* forbids it: *chhobi tola nishedh*. Neither sentence names a person, so you need not choose a word for “you.”'
words:
  - id: jadughor
    script: জাদুঘর
    romanization: jadughôr
    english: museum
    partOfSpeech: noun
    usageNote: The parts are *jadu*, “magic,” and *ghôr*, “room.” “At the museum” is *jadughôre*.
    culturalNote: In Kolkata, the word alone usually means the Indian Museum, founded in 1814. Dhaka’s National Museum stands at Shahbag, beside the university.
    examples:
      - script: জাদুঘর কি আজ খোলা?
        english: Is the museum open today?
      - script: জাদুঘরে অনেক পুরোনো জিনিস দেখলাম।
        english: I saw a lot of old things at the museum.
  - id: bikkheto
    script: বিখ্যাত
    romanization: bikkhêto
    english: famous
    partOfSpeech: adjective
    usageNote: 'What a place is famous for takes the possessive and *jonno*: *mishṭir jonno bikkhêto*, “famous for sweets.”'
    culturalNote: 'Ask what a town is famous for and the answer is often food: mangoes in Rajshahi and Malda, tea in Sreemangal and Darjeeling.'
    examples:
      - id: see_the_sights_bikkheto_1
        script: রাজশাহী আমের জন্য বিখ্যাত।
        english: Rajshahi is famous for mangoes.
      - script: এটা খুব বিখ্যাত গান@gan।
        english: This is a very famous song.
  - id: tola_lift
    script: তোলা
    romanization: tola
    english: to lift, to take (a photo)
    partOfSpeech: verb
    synonyms: [newa]
    usageNote: You “lift” a photo, *chhobi tola*, a flower from its plant, *ful tola*, and money from a bank, *ṭaka tola*. The vowel becomes *u* in forms such as *tuli* and *tulun*.
    culturalNote: At popular sights, strangers may ask a foreign visitor to join their picture. Ask before you photograph people yourself, especially anyone praying or bathing.
    examples:
      - id: see_the_sights_tola_lift_1
        script: আমাদের একটা ছবি তুলে দেবেন?
        english: Could you take a photo of us? (polite)
      - script: আমাকে কিছু টাকা তুলতে হবে।
        english: I have to withdraw some money.
  - id: nishedh
    script: নিষেধ
    romanization: nishedh
    english: forbidden
    partOfSpeech: adjective
    searchTerms: [prohibited]
    usageNote: It follows the dictionary form of the forbidden action. With *kôra*, it means to tell someone not to do something.
    culturalNote: This is a word to recognize on signs, where *probesh nishedh* means “no entry.” At mosques and temples, leave your shoes outside whether or not a sign says so.
    examples:
      - id: see_the_sights_nishedh_1
        script: ভেতরে ছবি তোলা নিষেধ।
        english: Taking photos inside is forbidden.
      - script: ডাক্তার মিষ্টি খেতে নিষেধ করেছেন।
        english: The doctor has told me not to eat sweets.
  - id: bagan
    script: বাগান
    romanization: bagan
    english: garden
    partOfSpeech: noun
    usageNote: It also covers orchards and plantations, as in *am bagan* and *cha bagan*. *bagan kôra* is “to garden.”
    culturalNote: City gardeners often work on the roof, growing chilies, lemons and flowers in tubs. A host who has such a garden will be glad to show it to you.
    examples:
      - script: চা বাগান দেখতে যাব।
        english: I’m going to go see the tea gardens.
      - script: মা ছাদে বাগান করেছেন।
        english: Mom has made a garden on the roof.
  - id: kella
    script: কেল্লা
    romanization: kella
    english: fort
    partOfSpeech: noun
    usageNote: It follows the name, as in *lalbag kella*. “At the fort” is *kellay*; hold the double *l*.
    culturalNote: Old Dhaka’s Lalbagh Fort was begun by the Mughals in 1678 and never finished. In Kolkata, the word brings to mind Satyajit Ray’s detective film “Sonar Kella.”
    examples:
      - script: লালবাগ কেল্লা কত দূর?
        english: How far is Lalbagh Fort?
      - script: কেল্লাটা তিনশো বছরেরও বেশি পুরোনো।
        english: The fort is more than three hundred years old.
exercises:
  - type: multipleChoice
    word: jadughor
    distractors: [mondir, rannaghor, bishshobiddaloy]
  - type: listening
    word: kella
    distractors: [mela, bagan, gram]
  - type: flashcard
    word: bikkheto
  - type: matching
    words: [tola_lift, nishedh, bagan, kella, bikkheto]
  - type: listening
    sentence: see_the_sights_nishedh_1
    words: [nishedh, tola_lift]
    distractors:
      - script: ভেতরে ছবি তোলা যাবে।
        english: Photos can be taken inside.
      - script: ভেতরে খাবার আনা নিষেধ।
        english: Bringing food inside is forbidden.
      - script: বাগানে ফুল তোলা নিষেধ।
        english: Picking flowers in the garden is forbidden.
  - type: fillBlank
    sentence: see_the_sights_bikkheto_1
    words: [bikkheto]
    gap: আমের
    distractors: [আম, আমে]
  - type: fillBlank
    sentence:
      script: এখানে ছবি তোলা যাবে?
      english: Can photos be taken here?
    words: [tola_lift]
    gap: তোলা
    distractors: [তুলছি, তুলুন]
  - type: fillBlank
    sentence:
      script: আমরা সারাদিন বাগানে ছিলাম।
      english: We were in the garden all day.
    words: [bagan]
    gap: বাগানে
    distractors: [বাগানের, কেল্লায়]
  - type: sentenceBuilding
    sentence: see_the_sights_tola_lift_1
    words: [tola_lift]
    placedTileCount: 2
    spareTiles: [দেব]
  - type: dialogue
    setting: At the gate of Lalbagh Fort
    turns:
      - speaker: clerk
        script: টিকিট নিন। কেল্লাটা ভালো করে@kore ঘুরে দেখুন।
        english: Here’s your ticket. Have a good look around the fort.
      - intent: Ask whether the museum is open today
        word: jadughor
        sentence:
          script: জাদুঘরটা কি আজ খোলা?
          english: Is the museum open today?
        distractors:
          - script: মসজিদটা কি খুব পুরোনো?
            english: Is the mosque very old?
      - speaker: clerk
        script: খোলা, তবে ওখানে ছবি তোলা নিষেধ।
        english: It’s open, but taking photos in there is forbidden.
      - intent: Ask whether you can take photos in the garden
        word: bagan
        sentence:
          script: বাগানে ছবি তোলা যাবে তো?
          english: Photos can be taken in the garden, right?
        distractors:
          - script: বাগানে ফুল তোলা যাবে তো?
            english: Flowers can be picked in the garden, right?
          - script: বাগানে বসে@boshe খাওয়া যাবে তো?
            english: It’s all right to sit and eat in the garden, isn’t it?
      - speaker: clerk
        script: যত খুশি তুলুন! শুধু ফুল তুলবেন না।
        english: Take as many as you like! Just don’t pick the flowers.
