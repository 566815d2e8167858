id: wish_a_happy_birthday
title: Happy birthday
goal: Give a present and wish someone well.
grammar: [third_person_wishes]
tip:
  title: “May it be” with hok.
  text: 'To wish that something may happen, end the sentence with *hok*, “may it be”: *tomar jibon shundôr hok*, “may your life be beautiful.” Other verbs add *-uk* for the same meaning, as in *shôbai bhalo thakuk*, “may everyone be well.”'
words:
  - id: jonmodin
    script: জন্মদিন
    romanization: jônmodin
    english: birthday
    partOfSpeech: noun
    usageNote: The greeting is *shubho jônmodin*. For “on my birthday,” say *amar jônmodine*.
    culturalNote: Children’s parties often have cake and the English birthday song. Among adult friends, it is usually the person with the birthday who treats everyone else.
    examples:
      - script: শুভ জন্মদিন! দিনটা ভালো কাটুক।
        english: Happy birthday! May you have a good day.
      - script: তোমার জন্মদিন কবে?
        english: When is your (familiar) birthday?
  - id: upohar
    script: উপহার
    romanization: upohar
    english: gift
    partOfSpeech: noun
    searchTerms: [present]
    usageNote: '*upohar dewa* is to give something as a gift. The English “gift” is just as common in speech.'
    culturalNote: Offer it with your right hand or with both. It may be put aside and opened after you leave, which is good manners and not indifference.
    examples:
      - id: wish_a_happy_birthday_upohar_1
        script: তোমার জন্য একটা ছোট উপহার এনেছি।
        english: I’ve brought a small gift for you (familiar).
      - script: বইটা মা উপহার দিয়েছিলেন।
        english: Mom gave me the book as a gift.
  - id: payesh
    script: পায়েস
    romanization: payesh
    english: rice pudding
    partOfSpeech: noun
    usageNote: Cook it with *ranna kôra* or *banano*. In winter, ask for *guṛer payesh*, sweetened with date-palm molasses.
    culturalNote: In many homes, especially Hindu ones, a birthday is not complete without a spoonful made by your mother. It is also a baby’s first rice at the *mukhe bhat* ceremony.
    examples:
      - script: জন্মদিনে মা পায়েস বানান।
        english: Mom makes rice pudding on birthdays.
      - script: আরেকটু পায়েস দিই?
        english: Shall I give you a little more rice pudding?
  - id: anondo
    script: আনন্দ
    romanization: anondo
    english: joy
    partOfSpeech: noun
    synonyms: [khushi, moja]
    usageNote: It is a noun, while *khushi* is mostly an adjective. *anondo kôra* is to celebrate or have a good time.
    culturalNote: After a wedding or a festival, people sum it all up with *khub anondo holo*. It is a gracious thing to tell your hosts as you leave.
    examples:
      - id: wish_a_happy_birthday_anondo_1
        script: তোমার জীবন আনন্দে ভরে@bhore উঠুক।
        english: May your (familiar) life fill with joy.
      - script: আজ আমরা খুব আনন্দ করেছি।
        english: We had a wonderful time today.
  - id: dowa
    script: দোয়া
    romanization: dowa
    english: blessing (Muslim)
    partOfSpeech: noun
    searchTerms: [prayer]
    usageNote: '*dowa kôra* is to pray for someone, with *jonno*. It is a personal prayer, unlike the set *namaj*.'
    culturalNote: Muslims say *dowa korben*, “pray for me,” to elders before an exam or a journey, and often simply as part of goodbye.
    examples:
      - id: wish_a_happy_birthday_dowa_1
        script: আমার জন্য দোয়া করবেন।
        english: Please pray for me (polite).
      - script: দোয়া করি, তোমার ভালো হোক।
        english: I pray that things go well for you (familiar).
  - id: ashirbad
    script: আশীর্বাদ
    romanization: ashirbad
    english: blessing (Hindu)
    partOfSpeech: noun
    synonyms: [dowa]
    usageNote: It passes from elder to younger, with *kôra*. The one who is blessed takes *-ke*.
    culturalNote: An elder gives it with a hand on your head, usually in answer to *pronam*. On special days a few grains of unhusked rice and blades of grass go with it.
    examples:
      - script: আমাকে আশীর্বাদ করুন।
        english: Please give me your (polite) blessing.
      - script: আশীর্বাদ করি, অনেক বড় হও।
        english: Bless you, may you (familiar) go far in life.
exercises:
  - { type: flashcard, word: jonmodin }
  - { type: listening, word: payesh, distractors: [shemai, doi, roshogolla] }
  - { type: matching, words: [upohar, anondo, dowa, payesh, jonmodin] }
  - { type: multipleChoice, word: ashirbad, optionLanguage: bengali, distractors: [pronam, obhinondon, upohar] }
  - type: listening
    sentence: wish_a_happy_birthday_dowa_1
    words: [dowa]
    distractors:
      - script: আমার জন্য অপেক্ষা করবেন।
        english: Please wait for me (polite).
      - script: আপনার জন্য দোয়া করব।
        english: I’ll pray for you (polite).
      - script: আমার জন্য পায়েস রাখবেন।
        english: Please save some rice pudding for me (polite).
  - type: fillBlank
    sentence:
      script: তোমার জন্মদিন শুভ হোক।
      english: May your (familiar) birthday be a happy one.
    words: [jonmodin]
    gap: হোক
    distractors: [হলো, হও, হচ্ছে]
  - type: multipleChoice
    sentence: wish_a_happy_birthday_anondo_1
    words: [anondo]
    distractors:
      - script: তোমার জীবন আনন্দে ভরা ছিল।
        english: Your (familiar) life was full of joy.
      - script: তোমার স্বপ্ন সত্যি হোক।
        english: May your (familiar) dream come true.
      - script: তোমার শরীর ভালো থাকুক।
        english: May you (familiar) stay in good health.
  - type: sentenceBuilding
    sentence: wish_a_happy_birthday_upohar_1
    words: [upohar]
    placedTileCount: 3
    spareTiles: [এনেছেন, আনব]
  - type: fillBlank
    sentence:
      script: আশীর্বাদ করি, সবাই ভালো থাকুক।
      english: I give my blessing, may everyone be well.
    words: [ashirbad]
    gap: থাকুক
    distractors: [থাকত, থাকছে, থাকতাম]
  - type: dialogue
    setting: Mita’s birthday, with the whole family at home
    turns:
      - speaker: mita
        script: স্যাম, তুমি এসেছ! হাতে ওটা কী?
        english: Sam, you came! What’s that in your hand?
      - intent: Wish her a happy birthday and hand over your gift
        word: upohar
        script: শুভ জন্মদিন! তোমার জন্য ছোট একটা উপহার।
        english: Happy birthday! A small gift for you (familiar).
        distractors:
          - script: শুভ নববর্ষ! তোমার জন্য ছোট একটা উপহার।
            english: Happy New Year! A small gift for you (familiar).
          - script: শুভ জন্মদিন! তোমার উপহারটা আনতে ভুলে@bhola গেছি।
            english: Happy birthday! I forgot to bring your (familiar) gift.
      - speaker: mita
        script: গানের বই! এটাই তো চাইছিলাম!
        english: A songbook! It’s just what I wanted!
      - intent: Wish that her year may pass in joy
        word: anondo
        script: তোমার বছরটা আনন্দে কাটুক।
        english: May your (familiar) year pass in joy.
        distractors:
          - script: আমার বছরটা আনন্দে কাটল।
            english: My year passed in joy.
      - speaker: anjali
        script: এসো, এবার পায়েস খাও। অমিত, দাঁড়াও, আগে মিতা খাবে!
        english: Come and have some rice pudding now. Wait, Amit, Mita eats first!
