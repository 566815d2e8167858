id: call_the_relatives
title: Call the relatives
goal: Catch up with an aunt or uncle.
grammar: []
tip:
  title: When you miss someone, they “fall into your mind.”
  text: Say *apnar kôtha mone pôṛe*, literally “talk of you falls into the mind,” for “I miss you.” The person you miss takes the possessive plus *kôtha*, and the verb stays in the third person. Aunts and uncles love to hear it, and each has a title that shows which side of the family they are on.
words:
  - id: khala
    script: খালা
    romanization: khala
    english: mother’s sister (Muslim families)
    partOfSpeech: noun
    searchTerms: [aunt]
    usageNote: Her husband is your *khalu*. With several aunts, add *bôṛo* for the eldest and *chhoṭo* for the youngest.
    culturalNote: In Bangladesh a friend’s mother is often *khalamma*, a warmer and more respectful form. Plain *khala* also addresses older women who cook or clean for a household.
    examples:
      - script: খালা, আপনার শরীর কেমন?
        english: Auntie, how is your health? (polite)
      - id: call_the_relatives_khala_2
        script: আমার ছোট খালা সিলেটে থাকেন।
        english: My mother’s youngest sister lives in Sylhet.
  - id: mashi
    script: মাসি
    romanization: mashi
    english: mother’s sister (Hindu families)
    partOfSpeech: noun
    synonyms: [khala]
    searchTerms: [aunt]
    usageNote: The title follows the name, as in *mita mashi*. Her husband is your *mesho*.
    culturalNote: A friend’s mother is politely called *mashima*. A proverb mocks showy concern as a *mashi* who cares more than the mother does.
    examples:
      - id: call_the_relatives_mashi_1
        script: মাসি, কেমন আছেন?
        english: Auntie, how are you? (polite)
      - script: কাল মাসির বাড়ি@bari যাব।
        english: Tomorrow I’m going to my aunt’s house.
  - id: chacha
    script: চাচা
    romanization: chacha
    english: father’s brother (Muslim families)
    partOfSpeech: noun
    searchTerms: [uncle]
    usageNote: It serves for both older and younger brothers of your father. His wife is your *chachi*.
    culturalNote: In Bangladesh it is also a respectful way to address an older man you do not know, such as a gray-haired rickshaw driver.
    examples:
      - script: চাচা আপনাকে ফোন করেছেন।
        english: Uncle called you. (polite)
      - script: আমার বড় চাচা গ্রামে থাকেন।
        english: My father’s eldest brother lives in the village.
  - id: kaka
    script: কাকা
    romanization: kaka
    english: father’s younger brother (Hindu families)
    partOfSpeech: noun
    synonyms: [chacha]
    searchTerms: [uncle]
    usageNote: Keep it for your father’s younger brother; an older one is *jêṭha*. A *kaka*’s wife is *kakima*.
    culturalNote: In Kolkata the affectionate form *kaku* goes to a friend’s father, a neighbor or any man of about your parents’ age.
    examples:
      - script: আমার কাকা কলকাতায় ব্যবসা করেন।
        english: My father’s younger brother runs a business in Kolkata.
      - script: কাকাকে খবরটা জানিয়েছ?
        english: Have you told Uncle the news? (familiar)
  - id: mama
    script: মামা
    romanization: mama
    english: mother’s brother
    partOfSpeech: noun
    searchTerms: [uncle]
    usageNote: Despite its sound, this is a man. Muslim and Hindu families use the same word, and his wife is your *mami*.
    culturalNote: '*mamar baṛi* is proverbially the place where children are spoiled. In Dhaka, students also call rickshaw drivers and tea sellers *mama*.'
    examples:
      - id: call_the_relatives_mama_1
        script: ছুটিতে মামার বাড়ি@bari যাব।
        english: I’m going to my uncle’s house for the vacation.
      - script: মামা মিষ্টি নিয়ে এসেছেন।
        english: Uncle has brought sweets.
  - id: mone_pora
    script: মনে পড়া
    romanization: mone pôṛa
    english: to come to mind, to miss
    partOfSpeech: verb
    searchTerms: [remember]
    usageNote: The memory is the subject, so the verb stays in the third person. *mone poṛechhe!* is “now I remember!”
    culturalNote: Younger people also say *mis kôra*, from English. With elders, *apnar kôtha khub mone pôṛe* sounds more natural and more heartfelt.
    examples:
      - script: আপনার কথা খুব মনে পড়ে@pôṛe।
        english: I miss you a lot. (polite)
      - id: call_the_relatives_mone_pora_2
        script: নামটা মনে পড়ছে না।
        english: I can’t recall the name.
  - id: jogajog
    script: যোগাযোগ
    romanization: jogajog
    english: contact, communication
    partOfSpeech: noun
    usageNote: With *kôra* it is to get in touch, and with *rakha* to stay in touch.
    culturalNote: It covers transport links too. A neighborhood with good *jogajog* is one that is easy to reach, a selling point in any rental ad.
    examples:
      - id: call_the_relatives_jogajog_1
        script: যোগাযোগ রাখবেন।
        english: Please stay in touch.
      - script: ওর <সাথে|সঙ্গে> আমার যোগাযোগ নেই।
        english: I’m not in touch with him.
exercises:
  - type: flashcard
    word: khala
  - type: flashcard
    word: mashi
  - type: multipleChoice
    word: chacha
    distractors: [khala, mama, bon_sister]
  - type: listening
    word: kaka
    distractors: [mama, mashi, baba]
  - type: matching
    words: [mama, mashi, kaka, jogajog, mone_pora]
  - type: multipleChoice
    sentence: call_the_relatives_jogajog_1
    words: [jogajog]
    distractors:
      - script: কাল জানাবেন।
        english: Please let me know tomorrow.
      - script: মেসেজ পাঠাবেন।
        english: Please send a message.
      - script: আবার আসবেন।
        english: Please come again.
  - type: fillBlank
    sentence: call_the_relatives_mama_1
    words: [mama]
    gap: মামার
    distractors: [মামাকে, মামারা]
  - type: fillBlank
    sentence: call_the_relatives_khala_2
    words: [khala]
    gap: থাকেন
    distractors: [থাকি, থাকো]
  - type: sentenceBuilding
    sentence: call_the_relatives_mone_pora_2
    words: [mone_pora]
    placedTileCount: 1
    spareTiles: [পড়ছি]
  - type: dialogue
    setting: A call to Mita’s mother, who has asked you to call her mashi
    turns:
      - intent: Greet her as an aunt, and ask how she is
        word: mashi
        sentence: call_the_relatives_mashi_1
        distractors:
          - script: মামা, কেমন আছেন?
            english: Uncle, how are you? (polite)
          - script: মাসি, কোথায় আছেন?
            english: Auntie, where are you? (polite)
      - speaker: anjali
        script: ভালো আছি। এত দিন@din পরে@pore মাসিকে মনে পড়ল?
        english: I’m well. So you’ve remembered your aunt after all this time?
      - intent: Tell her that you think of her every day
        word: mone_pora
        sentence:
          script: আপনার কথা তো রোজ মনে পড়ে@pôṛe!
          english: But I think of you every day! (polite)
        distractors:
          - script: আপনার নামটা তো মনে পড়ছে না!
            english: But I can’t recall your name! (polite)
      - speaker: anjali
        script: তাহলে চলে@chole এসো। রবিবার মিতার মামাও আসছে।
        english: Then come on over. Mita’s uncle is coming on Sunday too.
      - intent: Promise to come
        word: oboshshoi
        sentence:
          script: অবশ্যই আসব, মাসি।
          english: I’ll certainly come, Auntie.
        distractors:
          - script: আসতে পারব না, মাসি।
            english: I won’t be able to come, Auntie.
      - speaker: anjali
        script: খুব ভালো। কিছু খেয়ে আসবে না কিন্তু!
        english: Wonderful. Mind you don’t eat before you come!
