id: tell_what_happened
title: Where did you go?
goal: Tell someone about a past outing.
grammar: [past_perfect]
tip:
  title: The past that is over and done.
  text: 'Take the perfect, such as *giyechhi*, and swap its ending for *-chhilam*, *-chhile*, *-chhilen* or *-chhilo*. Grammars call this “had gone,” but it is the everyday tense for a finished occasion: *shedin mêlay giyechhilam*, “I went to the fair the other day.” The negative is still plain *jaini*.'
words:
  - id: shedin
    script: সেদিন
    romanization: shedin
    english: that day, the other day
    partOfSpeech: adverb
    usageNote: It points to a day already mentioned or to one in the recent past, and needs no ending. *shediner* means “that day’s.”
    culturalNote: “The other day” can stretch over decades. An aunt meeting a grown nephew will insist that he was tiny *ei to shedin*, only the other day.
    examples:
      - id: tell_what_happened_shedin_1
        script: সেদিন তোমাকে ফোন করেছিলাম।
        english: I called you (familiar) the other day.
      - script: সেদিন খুব বৃষ্টি হয়েছিল।
        english: It rained hard that day.
  - id: mela
    script: মেলা
    romanization: mêla
    english: fair, festival market
    partOfSpeech: noun
    usageNote: 'A fair “sits,” with *bôsha*, when it is set up. Put its theme in front: *boi mêla* is a book fair.'
    culturalNote: Village fairs bring clay toys, bangles, fried sweets and a creaking wooden Ferris wheel. Dhaka and Kolkata each hold a huge book fair early in the year.
    examples:
      - id: tell_what_happened_mela_1
        script: আমরা মেলায় গিয়েছিলাম।
        english: We went to the fair.
      - script: স্কুলের মাঠে মেলা বসেছে।
        english: A fair has been set up in the school field.
  - id: koyek
    script: কয়েক
    romanization: kôyek
    english: a few
    partOfSpeech: adjective
    synonyms: [kichhu, kono]
    searchTerms: [several]
    forms:
      - { script: কয়েকটা, romanization: kôyekṭa, english: a few (things) }
      - { script: কয়েকজন, romanization: kôyekjôn, english: a few (people) }
      - { script: কয়েকদিন, romanization: kôyekdin, english: a few days }
    usageNote: 'Treat it as a number: *kôyekṭa* for things, *kôyekjôn* for people, and bare before units such as *mash*. The noun takes no plural ending.'
    culturalNote: Tell your hosts that you must leave and they will ask you to stay *ar kôyekṭa din*, a few more days, however long you have been there.
    examples:
      - script: কয়েকটা বই কিনেছিলাম।
        english: I bought a few books.
      - script: কয়েক মাস আগে এসেছি।
        english: I came a few months ago.
  - id: katano
    script: কাটানো
    romanization: kaṭano
    english: to spend (time)
    partOfSpeech: verb
    usageNote: 'It is for time only, never money. When time passes by itself, use *kaṭa*: *din kêmon kaṭlo?* is “how was your day?”'
    culturalNote: Many city families spend long holidays at the family’s village home, so this verb fills the first day back at the office.
    examples:
      - id: tell_what_happened_katano_1
        script: ছুটি কোথায় কাটিয়েছিলেন?
        english: Where did you (polite) spend your vacation?
      - script: বই পড়ে@poṛe সময় কাটাই।
        english: I pass the time reading.
  - id: puro
    script: পুরো
    romanization: puro
    english: whole
    partOfSpeech: adjective
    synonyms: [shob, mot_total]
    searchTerms: [entire]
    usageNote: Use it for the whole of one thing, and *shôb* for all of many. *puroṭa* stands alone as “the whole thing.”
    culturalNote: In casual talk it also means “totally.” Relatives peering at a new baby will declare it *puro babar môto*, exactly like its father.
    examples:
      - script: পুরো গ্রামটা ঘুরে দেখেছিলাম।
        english: I went around and saw the whole village.
      - script: পুরো এক ঘণ্টা অপেক্ষা করেছি।
        english: I’ve waited a whole hour.
  - id: shei
    script: সেই
    romanization: shei
    english: that same (before a noun)
    partOfSpeech: adjective
    synonyms: [ota, oi, sheta]
    usageNote: '*oi* points at something in sight, while *shei* points back to something you both remember. It needs a noun after it.'
    culturalNote: 'Before a time word it carries a complaint or a sigh: *shei shôkal theke* is “ever since this morning.” Young Bangladeshis also use it as slang for “awesome.”'
    examples:
      - id: tell_what_happened_shei_1
        script: এটাই সেই দোকান।
        english: This is that very shop.
      - script: সেই সকাল থেকে@theke বসে@boshe আছি।
        english: I’ve been sitting here ever since morning.
exercises:
  - { type: flashcard, word: mela }
  - { type: listening, word: shedin, distractors: [ekdin, sharadin, kotodin] }
  - { type: matching, words: [koyek, katano, puro, shedin, mela] }
  - type: multipleChoice
    sentence: tell_what_happened_mela_1
    words: [mela]
    distractors:
      - script: আমরা মেলায় যাব।
        english: We’ll go to the fair.
      - script: আমরা মেলায় যাইনি।
        english: We didn’t go to the fair.
      - script: ওরা মেলায় গিয়েছিল।
        english: They went to the fair.
  - type: fillBlank
    sentence: tell_what_happened_shedin_1
    words: [shedin]
    gap: করেছিলাম
    distractors: [করেছিলে, করেছিল, করব]
  - type: listening
    sentence: tell_what_happened_shei_1
    words: [shei]
    distractors:
      - script: এটা অন্য দোকান।
        english: This is a different shop.
      - script: এটাই সেই রাস্তা।
        english: This is that very road.
      - script: এটা নতুন দোকান।
        english: This is a new shop.
  - type: fillBlank
    sentence: tell_what_happened_katano_1
    words: [katano]
    gap: কাটিয়েছিলেন
    distractors: [কাটিয়েছিলাম, কাটিয়েছিলে, কাটাবেন]
  - type: sentenceBuilding
    sentence:
      script: মেলা থেকে@theke কয়েকটা বই কিনেছিলাম।
      english: I bought a few books at the fair.
    words: [koyek]
    placedTileCount: 1
    spareTiles: [কয়েকজন, কিনব]
  - { type: multipleChoice, word: puro, optionLanguage: bengali, distractors: [adha, baki, prothom] }
  - type: dialogue
    setting: You drop in on Amit at his bookshop
    turns:
      - speaker: amit
        script: সেদিন তোমাকে ফোনে পাইনি। কোথায় গিয়েছিলে?
        english: I couldn’t reach you the other day. Where did you go?
      - intent: Say you went to the fair and spent the whole day
        word: puro
        script: মেলায় গিয়েছিলাম। পুরো দিনটা সেখানেই কাটিয়েছি।
        english: I went to the fair. I spent the whole day there.
        distractors:
          - script: মেলায় যাব। পুরো দিনটা সেখানেই কাটাব।
            english: I’m going to the fair. I’ll spend the whole day there.
          - script: মেলায় যাইনি। পুরো দিনটা ঘরেই কাটিয়েছি।
            english: I didn’t go to the fair. I spent the whole day indoors.
      - speaker: amit
        script: সত্যি? কিছু কিনেছিলে?
        english: Really? Did you buy anything?
      - intent: Say you bought a few books
        word: koyek
        script: হ্যাঁ, কয়েকটা বই কিনেছিলাম।
        english: Yes, I bought a few books.
        distractors:
          - script: হ্যাঁ, কয়েকটা বই পড়েছিলাম।
            english: Yes, I read a few books.
      - speaker: amit
        script: আমার বইয়ের দোকান আছে, আর তুমি মেলা থেকে@theke কিনলে!
        english: I own a bookshop, and you bought them at the fair!
