id: dessert_and_the_bill
title: Dessert and the bill
goal: Finish a meal and offer to pay.
grammar: []
tip:
  title: To treat someone is to feed them.
  text: '*khawano* is the causative of *khawa*, so one syllable decides who pays: *ami khabo* is “I’ll eat,” and *ami khawabo* is “it’s my treat.” The guest takes *-ke*. When you can eat no more, say *peṭ bhore gechhe*, “my stomach has filled up.”'
words:
  - id: doi
    script: দই
    romanization: doi
    english: yogurt
    partOfSpeech: noun
    searchTerms: [curd]
    forms:
      - { script: দইয়ের, romanization: doiyer, english: of yogurt }
    usageNote: 'Say which kind you want: *mishṭi doi* is the sweet dessert, and *ṭôk doi* is plain yogurt.'
    culturalNote: Sweet yogurt is set in clay pots and closes a festive meal. Bogura in Bangladesh and Nabadwip in West Bengal are both famous for it.
    examples:
      - script: মিষ্টি দই আছে?
        english: Do you have sweet yogurt?
      - script: এই দইটা একটু টক।
        english: This yogurt is a little sour.
  - id: roshogolla
    script: রসগোল্লা
    romanization: rôshogolla
    english: rasgulla (cheese ball in syrup)
    partOfSpeech: noun
    usageNote: The name joins *rôsh*, syrup, and *golla*, ball. A big round zero on a test is jokingly called one too.
    culturalNote: Visitors often bring a pot of them to relatives. In winter, look for the golden kind made with date-palm sugar.
    examples:
      - script: আরেকটা রসগোল্লা নিন না!
        english: Do have another rasgulla! (polite)
      - script: রসগোল্লাগুলো খুব নরম।
        english: The rasgullas are very soft.
  - id: bil
    script: বিল
    romanization: bil
    english: bill, check
    partOfSpeech: noun
    usageNote: '*bil dewa* is both to bring the bill and to pay it, depending on who does it. To ask the total, say *kôto holo?*'
    culturalNote: Whoever invited usually pays, and a friendly fight over the bill is expected. If you lose, claim the next meal.
    examples:
      - script: বিলটা দিন@dewa।
        english: The bill, please.
      - id: dessert_and_the_bill_bil_2
        script: আজ বিল আমি দেব।
        english: I’ll pay the bill today.
  - id: bhora
    script: ভরা
    romanization: bhôra
    english: to fill
    partOfSpeech: verb
    searchTerms: [full]
    usageNote: With *jawa* it is to become full, and with *dewa* to fill something for someone. *bhôra* itself also works as the adjective “full.”
    culturalNote: Hosts treat a first *peṭ bhore gechhe* as mere politeness. Say it again, with your hand held over your plate, when you mean it.
    examples:
      - id: dessert_and_the_bill_bhora_1
        script: আমার পেট ভরে@bhore গেছে।
        english: I’m full.
      - script: বোতলটা ভরে@bhore দেবেন?
        english: Could you fill the bottle? (polite)
  - id: khawano
    script: খাওয়ানো
    romanization: khawano
    english: to feed, to treat
    partOfSpeech: verb
    usageNote: It covers feeding a child or an animal, hosting a meal and paying for one. The person fed takes *-ke*.
    culturalNote: 'Good news puts you in debt: announce a job or an exam result, and friends will ask *kôbe khawacchho?*, “when are you treating us?”'
    examples:
      - id: dessert_and_the_bill_khawano_1
        script: আজ আমি খাওয়াব।
        english: It’s my treat today.
      - script: মিতা তুলিকে ভাত খাওয়াচ্ছে।
        english: Mita is feeding Tuli rice.
  - id: chomotkar
    script: চমৎকার
    romanization: chômotkar
    english: excellent
    partOfSpeech: adjective
    synonyms: [bhalo, darun]
    usageNote: It stands alone as an exclamation or goes before a noun. Praise a dish with *chômotkar hoyechhe*, “it has turned out excellent.”
    culturalNote: It sounds a little more polished than *darun*, which suits a compliment to an older host. Said flatly after a mishap, it is as sarcastic as “great.”
    examples:
      - id: dessert_and_the_bill_chomotkar_1
        script: রান্না চমৎকার হয়েছে।
        english: The cooking is excellent.
      - script: আপনি তো চমৎকার বাংলা বলেন!
        english: You speak excellent Bengali! (polite)
exercises:
  - type: listening
    word: doi
    distractors: [dudh, dal, muri]
  - type: flashcard
    word: roshogolla
  - type: multipleChoice
    word: chomotkar
    distractors: [kharap, tok, dami]
  - type: matching
    words: [bil, bhora, khawano, doi, roshogolla]
  - type: multipleChoice
    sentence: dessert_and_the_bill_bil_2
    words: [bil]
    distractors:
      - script: আজ বিল কে দেবে?
        english: Who will pay the bill today?
      - script: আজ আমি দই খাব।
        english: I’ll have yogurt today.
      - script: বিলে একটা ভুল আছে।
        english: There’s a mistake in the bill.
  - type: fillBlank
    sentence: dessert_and_the_bill_khawano_1
    words: [khawano]
    gap: খাওয়াব
    distractors: [খাব, খাওয়াবেন]
  - type: sentenceBuilding
    sentence: dessert_and_the_bill_bhora_1
    words: [bhora]
    placedTileCount: 1
    spareTiles: [গেছি]
  - type: listening
    sentence: dessert_and_the_bill_chomotkar_1
    words: [chomotkar]
    distractors:
      - script: রান্না শেষ হয়েছে।
        english: The cooking is finished.
      - script: খাবার ঠান্ডা হয়ে গেছে।
        english: The food has gone cold.
      - script: তরকারিটা ঝাল হয়েছে।
        english: The curry has turned out spicy.
  - type: fillBlank
    sentence:
      script: আমি তোমাকে রসগোল্লা খাওয়াব।
      english: I’ll treat you to rasgullas. (familiar)
    words: [khawano]
    gap: তোমাকে
    distractors: [তুমি, তোমরা]
  - type: dialogue
    setting: Finishing dinner out with Mita
    turns:
      - speaker: mita
        script: দইটা চমৎকার, না? একটা রসগোল্লাও খাও!
        english: The yogurt is excellent, isn’t it? Have a rasgulla too!
      - intent: Say that you are full
        word: bhora
        sentence:
          script: আর পারব না, পেট ভরে@bhore গেছে।
          english: I can’t manage any more; I’m full.
        distractors:
          - script: আরও খাব, এখনো পেট ভরেনি।
            english: I’ll have more; I’m not full yet.
      - speaker: mita
        script: তাহলে বিলটা দিয়ে@dewa দিই।
        english: Then let me pay the bill.
      - intent: Insist that it is your treat today
        word: khawano
        sentence:
          script: না না, আজ আমি খাওয়াব।
          english: No, no, it’s my treat today.
        distractors:
          - script: হ্যাঁ হ্যাঁ, আজ তুমি খাওয়াবে।
            english: Yes, yes, it’s your treat today. (familiar)
          - script: না না, আজ আমি খাব না।
            english: No, no, I won’t eat today.
      - speaker: mita
        script: আচ্ছা, ঠিক আছে। তাহলে রসগোল্লাটা আমিই খাই!
        english: Oh, all right. In that case I’ll have the rasgulla myself!
