id: ask_the_price
title: Ask the price
goal: Ask what something costs.
grammar: []
tip:
  title: Ask for “its price” and add “kôto.”
  text: 'The thing takes the possessive, then comes *dam kôto?*: *eṭar dam kôto?* is literally “this one’s price, how much?” The answer is a number followed by *ṭaka*, which is the Bengali word for Indian rupees too. For hundreds, add *-sho* to the number, as in *dusho* and *tinsho*, and put any tens after it.'
words:
  - id: dam
    script: দাম
    romanization: dam
    english: price
    partOfSpeech: noun
    searchTerms: [cost]
    usageNote: 'Where English calls a price high or low, everyday Bengali says “much” or “little”: *dam beshi*, *dam kôm*.'
    culturalNote: Asking what someone paid is ordinary small talk. Show off a purchase and you will be asked the price, then told whether you did well.
    examples:
      - script: এটার দাম কত?
        english: How much is this?
      - script: মাছের দাম খুব বেশি।
        english: Fish is very expensive.
  - id: dokan
    script: দোকান
    romanization: dokan
    english: shop
    partOfSpeech: noun
    searchTerms: [store]
    usageNote: 'Put what it sells first, in the possessive: *boiyer dokan*, *mishṭir dokan*. The person who runs it is the *dokandar*.'
    culturalNote: In a neighborhood shop you stay at the counter and ask for each item. Address the man behind it as *bhai* in Dhaka or *dada* in Kolkata.
    examples:
      - id: ask_the_price_sweet_shop
        script: মিষ্টির দোকানটা কোথায়?
        english: Where is the sweet shop?
      - script: দোকান এখনো খোলেনি।
        english: The shop hasn’t opened yet.
  - id: kena
    script: কেনা
    romanization: kena
    english: to buy
    partOfSpeech: verb
    usageNote: The stem is *kin-* in *kini*, *kinbo* and *kinechhi*. At the counter, people say *nebo*, “I’ll take,” more often than “I’ll buy.”
    culturalNote: The big buying seasons come before Eid and Durga Puja, when people get new clothes for a long list of relatives.
    examples:
      - id: ask_the_price_want_to_buy
        script: আমি একটা শাড়ি কিনতে চাই।
        english: I want to buy a sari.
      - script: ব্যাগটা কোথা থেকে@theke কিনেছ?
        english: Where did you buy the bag? (familiar)
  - id: bish
    script: বিশ
    romanization: bish
    english: twenty
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: কুড়ি, romanization: kuṛi }
    searchTerms: ['20', ২০]
    usageNote: Bangladesh mostly says *bish* and West Bengal *kuṛi*. Either one is understood in both places.
    culturalNote: Older villagers used to count in scores, so that sixty was *tin kuṛi*, “three twenties.”
    examples:
      - script: এক কাপ চা <বিশ|কুড়ি> টাকা।
        english: A cup of tea is twenty <taka|rupees>.
      - script: <বিশ|কুড়ি> মিনিট পরে@pore আসুন।
        english: Come in twenty minutes. (polite)
  - id: trish
    script: ত্রিশ
    romanization: trish
    english: thirty
    partOfSpeech: number
    regionalVariant: { region: westBengal, script: তিরিশ, romanization: tirish }
    searchTerms: ['30', ৩০]
    usageNote: It is one syllable in Bangladesh, *trish*, and two in West Bengal, *tirish*. Listen for the *t* to tell it from *bish*.
    culturalNote: Ramadan lasts twenty-nine or thirty days. On the twenty-ninth evening, families wait for news of the moon to learn whether Eid is the next day.
    examples:
      - script: এই নিন, <ত্রিশ|তিরিশ> টাকা।
        english: Here you are, thirty <taka|rupees>. (polite)
      - script: এই মাসে <ত্রিশ|তিরিশ> দিন@din।
        english: There are thirty days in this month.
  - id: ponchash
    script: পঞ্চাশ
    romanization: pônchash
    english: fifty
    partOfSpeech: number
    searchTerms: ['50', ৫০]
    usageNote: 'After a hundred it follows directly, with no “and”: *dusho pônchash*. You will also hear 250 as *aṛaisho*.'
    culturalNote: Both countries have a fifty note. Keep a few on you for tea stalls and short rickshaw rides.
    examples:
      - id: ask_the_price_fifty_each
        script: এগুলো পঞ্চাশ টাকা।
        english: These are fifty <taka|rupees>.
      - script: দোকানটা পঞ্চাশ বছরের পুরোনো।
        english: The shop is fifty years old.
  - id: eksho
    script: একশো
    romanization: êksho
    english: one hundred
    partOfSpeech: number
    searchTerms: ['100', ১০০]
    forms:
      - { script: দুশো, romanization: dusho, english: two hundred }
      - { script: তিনশো, romanization: tinsho, english: three hundred }
      - { script: চারশো, romanization: charsho, english: four hundred }
      - { script: পাঁচশো, romanization: pãchsho, english: five hundred }
      - { script: আটশো, romanization: aṭsho, english: eight hundred }
      - { script: দেড়শো, romanization: deṛsho, english: one hundred fifty }
    usageNote: Swap *êk* for another number to get *tinsho* or *pãchsho*; two hundred is *dusho* or, in Bangladesh, often *duisho*. One hundred fifty has a name of its own, *deṛsho*.
    culturalNote: '*êksho bar!*, “a hundred times!”, is a hearty way to say “absolutely.”'
    examples:
      - script: আমার কাছে একশো টাকা আছে।
        english: I have a hundred <taka|rupees> on me.
      - script: জামাটার দাম পাঁচশো টাকা।
        english: The shirt costs five hundred <taka|rupees>.
exercises:
  - { type: flashcard, word: dam }
  - { type: matching, words: [bish, trish, ponchash, eksho, dosh_ten] }
  - { type: multipleChoice, word: dokan, optionLanguage: bengali, distractors: [ofish, ghor, chhad] }
  - { type: listening, word: trish, distractors: [bish, tin, ponchash] }
  - type: listening
    sentence: ask_the_price_fifty_each
    words: [ponchash]
    distractors:
      - script: এগুলো পাঁচশো টাকা।
        english: These are five hundred <taka|rupees>.
      - script: এগুলো পাঁচ টাকা।
        english: These are five <taka|rupees>.
      - script: এগুলো একশো টাকা।
        english: These are a hundred <taka|rupees>.
  - type: multipleChoice
    sentence: ask_the_price_sweet_shop
    words: [dokan]
    distractors:
      - script: বইয়ের দোকানটা কোথায়?
        english: Where is the bookshop?
      - script: মিষ্টির দাম কত?
        english: How much are the sweets?
      - script: মিষ্টির দোকানটা কখন খোলে?
        english: When does the sweet shop open?
  - type: fillBlank
    sentence:
      script: এই ব্যাগটার দাম কত?
      english: How much is this bag?
    words: [dam]
    gap: ব্যাগটার
    distractors: [ব্যাগটাকে, ব্যাগে]
  - type: sentenceBuilding
    sentence: ask_the_price_want_to_buy
    words: [kena]
    placedTileCount: 2
    spareTiles: [কিনব, চান]
  - type: fillBlank
    sentence:
      script: আমি কাল এটা কিনেছি।
      english: I bought this yesterday.
    words: [kena]
    gap: কিনেছি
    distractors: [কিনব, কিনেছেন, কিনেছ]
  - type: dialogue
    setting: At a secondhand book stall
    turns:
      - speaker: shopkeeper
        script: আসুন, কী বই লাগবে?
        english: Come on over. What book are you looking for?
      - intent: Ask the price of this book
        word: dam
        script: এই বইটার দাম কত?
        english: How much is this book?
        distractors:
          - script: এই বইটার নাম কী?
            english: What is this book called?
          - script: এই ছবিটার দাম কত?
            english: How much is this picture?
      - speaker: shopkeeper
        script: একশো টাকা। বাচ্চাদের বই, অনেক ছবি আছে।
        english: A hundred <taka|rupees>. It’s a children’s book, with lots of pictures.
      - intent: Say it is for you, and hand over a hundred
        word: eksho
        script: আমার জন্যই! এই নিন, একশো টাকা।
        english: It’s for me! Here you are, a hundred <taka|rupees>. (polite)
        distractors:
          - script: আমার জন্যই! এই নিন, পঞ্চাশ টাকা।
            english: It’s for me! Here you are, fifty <taka|rupees>. (polite)
      - speaker: shopkeeper
        script: খুব ভালো! এটা শেষ করুন, তারপর রবীন্দ্রনাথ দেব।
        english: Very good! Finish this one, and then I’ll give you Rabindranath.
