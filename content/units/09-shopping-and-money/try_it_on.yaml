id: try_it_on
title: Try it on
goal: Try on clothes and ask for another size.
grammar: [participle]
tip:
  title: Link two actions with the form that ends in “e.”
  text: 'Take *-chhi* off the perfect and you have a form that means “having done”: *kinechhi* gives *kine*, and *porechhi* gives *pore*. It never changes, and only the last verb shows person and tense: *jama kine baṛi jabo*, “I’ll buy a shirt and go home.” Put *dêkha* after it to try something out, so *pore dekhun* is “try it on” and *kheye dekhun* is “taste it.”'
words:
  - id: pora_wear
    script: পরা
    romanization: pôra
    english: to wear
    partOfSpeech: verb
    usageNote: 'It covers both putting on and wearing, and what you have on now takes the perfect: *shaṛi porechhi*. Keep *pore*, “wearing,” apart from *pôre*, “later.”'
    culturalNote: Wearing a sari or a *panjabi* to a family occasion delights your hosts, and someone will gladly help with the pleats.
    examples:
      - script: এটা পরে@pora_wear:pore দেখতে পারি?
        english: Can I try this on?
      - script: মিতা আজ নীল শাড়ি পরেছে।
        english: Mita is wearing a blue sari today.
  - id: juta
    script: জুতা
    romanization: juta
    english: shoes
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জুতো, romanization: juto }
    usageNote: The singular stands for the pair; to count pairs, use *joṛa*. It is *juta* in Bangladesh and *juto* in West Bengal.
    culturalNote: Shoes come off at mosques, temples and most front doors. If your shoe or foot touches someone, apologize at once.
    examples:
      - id: try_it_on_shoes_off
        script: <জুতা|জুতো> খুলে ভেতরে আসুন।
        english: Take off your shoes and come in. (polite)
      - script: এই <জুতা|জুতো> পরে@pora_wear:pore হাঁটতে পারি না।
        english: I can’t walk in these shoes.
  - id: panjabi
    script: পাঞ্জাবি
    romanization: panjabi
    english: kurta, long tunic
    partOfSpeech: noun
    synonyms: [jama, kapor]
    usageNote: In a clothes shop this is a man’s long tunic, not a person from Punjab. The loose trousers worn with it are *pajama*.
    culturalNote: Men put one on for Eid prayers, Durga Puja, weddings and the Bengali New Year alike.
    examples:
      - id: try_it_on_white_kurta
        script: একটা সাদা পাঞ্জাবি দেখান।
        english: Show me a white kurta. (polite)
      - script: পাঞ্জাবিতে তোমাকে দারুণ লাগছে!
        english: You look great in a kurta! (familiar)
  - id: map
    script: মাপ
    romanization: map
    english: size, measurement
    partOfSpeech: noun
    usageNote: The vowel is the one in “father,” so it doesn’t sound like English “map.” *amar maper* means “in my size,” and shops also use the English word “size.”
    culturalNote: A tailor takes your *map*, notes it in an order book and often staples a snip of your cloth to the receipt.
    examples:
      - id: try_it_on_my_size
        script: আমার মাপের <জুতা|জুতো> আছে?
        english: Do you have shoes in my size?
      - script: মাপ একদম ঠিক আছে।
        english: The size is exactly right.
  - id: rokom
    script: রকম
    romanization: rôkom
    english: kind, sort
    partOfSpeech: noun
    searchTerms: [type]
    forms:
      - { script: এরকম, romanization: erôkom, english: this kind of }
    usageNote: 'It comes between a describing word and the noun: *onno rôkom jama*, “a different kind of shirt.” *ki rôkom?* asks “what sort?”'
    culturalNote: A feast is measured by variety, and guests report afterward how many *rôkom* of fish and sweets were served.
    examples:
      - id: try_it_on_different_kind
        script: অন্য রকম কিছু আছে?
        english: Do you have something of a different kind?
      - script: মা তিন রকম মাছ রান্না করেছেন।
        english: Mom has cooked three kinds of fish.
  - id: bodlano
    script: বদলানো
    romanization: bôdlano
    english: to exchange, to change
    partOfSpeech: verb
    usageNote: Use it for swapping goods, changing clothes or changing buses. *bodle din* asks a seller to exchange something for you.
    culturalNote: Small shops will often exchange an item but rarely refund it. Ask before you pay, and keep the receipt.
    examples:
      - id: try_it_on_exchange_this
        script: এটা বদলে দেবেন?
        english: Could you exchange this for me? (polite)
      - script: জামা বদলে আসছি।
        english: I’ll change my shirt and be right back.
exercises:
  - { type: listening, word: panjabi, distractors: [shari, beg, choshma] }
  - { type: matching, words: [pora_wear, juta, map, rokom, bodlano] }
  - type: multipleChoice
    sentence: try_it_on_different_kind
    words: [rokom]
    distractors:
      - script: আরও বড় কিছু আছে?
        english: Do you have something bigger?
      - script: এই রকম আরও আছে?
        english: Do you have more of this kind?
      - script: সস্তা কিছু আছে?
        english: Do you have something cheap?
  - type: listening
    sentence: try_it_on_exchange_this
    words: [bodlano]
    distractors:
      - script: এটা একটু দেখাবেন?
        english: Could you show me this? (polite)
      - script: এটা এখানে রাখবেন?
        english: Could you put this here? (polite)
      - script: এটা খুলে দেবেন?
        english: Could you open this for me? (polite)
  - type: multipleChoice
    sentence: try_it_on_my_size
    words: [map]
    optionLanguage: bengali
    distractors:
      - script: অন্য রঙের <জুতা|জুতো> আছে?
        english: Do you have shoes in another color?
      - script: আমার মাপের পাঞ্জাবি আছে?
        english: Do you have a kurta in my size?
      - script: কম দামের <জুতা|জুতো> আছে?
        english: Do you have inexpensive shoes?
  - type: fillBlank
    sentence: try_it_on_shoes_off
    words: [juta]
    gap: খুলে
    distractors: [খুলি, খুলব, খুলতে]
  - type: sentenceBuilding
    sentence: try_it_on_white_kurta
    words: [panjabi]
    placedTileCount: 1
    spareTiles: [কালো, দেখুন]
  - type: fillBlank
    sentence:
      script: আমি পাঞ্জাবি কিনে বাড়ি@bari যাব।
      english: I’ll buy a kurta and go home.
    words: [kena]
    gap: কিনে
    distractors: [কিনছে, কেনেন, কিনুন]
  - type: sentenceBuilding
    sentence:
      script: এই জামাটা পরে@pora_wear:pore দেখুন।
      english: Try this shirt on. (polite)
    words: [pora_wear]
    placedTileCount: 1
    spareTiles: [দেখান, কিনে]
  - type: dialogue
    setting: In a shoe shop
    turns:
      - speaker: shopkeeper
        script: এগুলো নতুন এসেছে। পছন্দ হয়েছে?
        english: These have just come in. Do you like them?
      - intent: Ask to try them on
        word: pora_wear
        script: একবার পরে@pora_wear:pore দেখতে পারি?
        english: Can I try them on?
        distractors:
          - script: এগুলো বদলে দিতে পারেন?
            english: Can you exchange them? (polite)
      - speaker: shopkeeper
        script: হ্যাঁ, বসুন। একটু হেঁটে দেখুন। ঠিক আছে?
        english: Yes, have a seat. Try walking a little. Are they all right?
      - intent: Say they are a bit small and ask for a bigger size
        word: map
        script: একটু ছোট। বড় মাপের আছে?
        english: They’re a bit small. Do you have a bigger size?
        distractors:
          - script: একটু বড়। ছোট মাপের আছে?
            english: They’re a bit big. Do you have a smaller size?
          - script: একটু ভারী। অন্য রকম আছে?
            english: They’re a bit heavy. Do you have another kind?
      - speaker: shopkeeper
        script: আছে, এনে দিচ্ছি। চিন্তা নেই, দাম একই!
        english: We do, I’ll get them for you. Don’t worry, the price is the same!
