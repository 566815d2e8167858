id: at_the_airport
title: At the airport
goal: Answer questions on arrival.
grammar: []
tip:
  title: Say why you came with -te.
  text: 'Put the *-te* form of a verb before *asha* to give your purpose: *beṛate eshechhi* is “I’ve come for a visit.” With a noun, use the possessive and *jonno*, as in *kajer jonno eshechhi*, “I’ve come for work.” The verb ending already says “I,” so *ami* is optional.'
words:
  - id: eyarport
    script: এয়ারপোর্ট
    romanization: eyarporṭ
    english: airport
    partOfSpeech: noun
    usageNote: It takes *-e* for “at the airport,” but the ending is often dropped before *jawa*. Ask a driver *eyarporṭ jaben?*
    culturalNote: Signs and news reports use the formal word *bimanbôndor*, “aircraft port.” In a taxi, the English word is the one everyone expects.
    examples:
      - id: at_the_airport_eyarport_1
        script: এয়ারপোর্ট যেতে কতক্ষণ লাগবে?
        english: How long will it take to get to the airport?
      - script: রিনা এয়ারপোর্টে অপেক্ষা করছে।
        english: Rina is waiting at the airport.
  - id: pasport
    script: পাসপোর্ট
    romanization: pasporṭ
    english: passport
    partOfSpeech: noun
    usageNote: Add *-ṭa* when you mean a particular one. An official asking for yours may say only *pasporṭṭa dekhi*, “let me see the passport.”
    culturalNote: Hotels in both countries ask foreign guests for it at check-in, and you need it to buy a SIM card. A few photocopies save time.
    examples:
      - script: এই নিন আমার পাসপোর্ট।
        english: Here is my passport. (polite)
      - id: at_the_airport_pasport_2
        script: পাসপোর্টটা ব্যাগের ভেতরে আছে।
        english: The passport is inside the bag.
  - id: bhisa
    script: ভিসা
    romanization: bhisa
    english: visa
    partOfSpeech: noun
    usageNote: You need one with *laga* and get one with *pawa*. Bengali has no v, so the word starts with *bh*.
    culturalNote: Many families have relatives across the Bangladesh–India border, so whose visa has come through is a familiar topic over tea.
    examples:
      - id: at_the_airport_bhisa_1
        script: আমার এক মাসের ভিসা আছে।
        english: I have a one-month visa.
      - script: ভারতে যেতে কি ভিসা লাগবে?
        english: Will I need a visa to go to India?
  - id: plen
    script: প্লেন
    romanization: plen
    english: airplane
    partOfSpeech: noun
    searchTerms: [plane, flight]
    usageNote: '*plene* means both “on the plane” and “by plane.” Like a bus, it departs with *chhaṛa*, and you board it with *oṭha*.'
    culturalNote: The formal word is *biman*, which is also the name of Bangladesh’s national airline.
    examples:
      - id: at_the_airport_plen_1
        script: প্লেন কখন ছাড়বে?
        english: When will the plane leave?
      - script: প্লেনে একদম ঘুম হয়নি।
        english: I got no sleep at all on the plane.
  - id: bideshi
    script: বিদেশি
    romanization: bideshi
    english: foreigner, foreign
    partOfSpeech: noun
    usageNote: It is *bidesh*, “abroad,” plus *-i*. Alone it names a person, and before a noun it means “foreign” or “imported.”
    culturalNote: You may hear it called out in a village or a market, usually from plain curiosity. Answer in Bengali and you will probably start a conversation.
    examples:
      - script: বিদেশিদের লাইন কোনটা?
        english: Which is the line for foreigners?
      - script: এখানে বিদেশি টাকা বদলানো যায়?
        english: Can foreign money be changed here?
  - id: malpotro
    script: মালপত্র
    romanization: malpôtro
    english: luggage
    partOfSpeech: noun
    searchTerms: [baggage]
    usageNote: It covers all your bags together, so it takes no number. To count pieces, switch to *bêg*.
    culturalNote: People coming home from abroad often travel with a suitcase full of presents for relatives. At big train stations, agree on a porter’s fee before he lifts anything.
    examples:
      - id: at_the_airport_malpotro_1
        script: আমার মালপত্র এখনো আসেনি।
        english: My luggage hasn’t come yet.
      - script: মালপত্র গাড়িতে রাখুন।
        english: Put the luggage in the car. (polite)
exercises:
  - type: flashcard
    word: eyarport
  - type: listening
    sentence: at_the_airport_pasport_2
    words: [pasport]
    distractors:
      - script: পাসপোর্টটা ব্যাগের নিচে আছে।
        english: The passport is under the bag.
      - script: পাসপোর্টটা ব্যাগের ভেতরে নেই।
        english: The passport isn’t inside the bag.
      - script: টিকিটটা ব্যাগের ভেতরে আছে।
        english: The ticket is inside the bag.
  - type: multipleChoice
    word: bideshi
    optionLanguage: bengali
    distractors: [otithi, attiyo, chhatro]
  - type: matching
    words: [bhisa, plen, malpotro, bideshi, eyarport]
  - type: listening
    sentence: at_the_airport_malpotro_1
    words: [malpotro]
    distractors:
      - script: আমার প্লেন এখনো ছাড়েনি।
        english: My plane hasn’t left yet.
      - script: আমার মালপত্র এসে গেছে।
        english: My luggage has arrived.
      - script: আমার ভিসা এখনো হয়নি।
        english: My visa hasn’t come through yet.
  - type: fillBlank
    sentence: at_the_airport_plen_1
    words: [plen]
    gap: কখন
    distractors: [কেন, কোথায়]
  - type: fillBlank
    sentence:
      script: আমি এখানে বেড়াতে এসেছি।
      english: I’ve come here for a visit.
    words: [berano]
    gap: বেড়াতে
    distractors: [বেড়াই, বেড়াব]
  - type: sentenceBuilding
    sentence: at_the_airport_bhisa_1
    words: [bhisa]
    placedTileCount: 1
    spareTiles: [বছরের]
  - type: sentenceBuilding
    sentence: at_the_airport_eyarport_1
    words: [eyarport]
    placedTileCount: 1
    spareTiles: [কোথায়]
  - type: dialogue
    setting: At the immigration desk
    turns:
      - speaker: officer
        script: পাসপোর্টটা দেখি। কী কাজে এসেছেন?
        english: Let me see your passport. What brings you here?
      - intent: Hand it over and say that you are here for a visit
        word: pasport
        sentence:
          script: এই নিন পাসপোর্ট। বেড়াতে এসেছি।
          english: Here’s my passport. I’ve come for a visit. (polite)
        distractors:
          - script: এই নিন পাসপোর্ট। পড়াতে এসেছি।
            english: Here’s my passport. I’ve come to teach. (polite)
      - speaker: officer
        script: বাংলা জানেন দেখছি! কতদিন থাকবেন?
        english: I see you know Bengali! How long will you stay?
      - intent: Say three weeks, and that your visa is for a month
        word: bhisa
        sentence:
          script: তিন সপ্তাহ। আমার ভিসা এক মাসের।
          english: Three weeks. My visa is for a month.
        distractors:
          - script: তিন মাস। আমার ভিসা এক বছরের।
            english: Three months. My visa is for a year.
      - speaker: officer
        script: ঠিক আছে, যান। মাছ খেতে ভুলবেন না!
        english: All right, go ahead. Don’t forget to eat some fish!
      - intent: Thank him and ask where to get your luggage
        word: malpotro
        sentence:
          script: ধন্যবাদ। মালপত্র কোথায় পাব?
          english: Thank you. Where do I get my luggage?
        distractors:
          - script: ধন্যবাদ। টিকিট কোথায় পাব?
            english: Thank you. Where do I get a ticket?
          - script: ধন্যবাদ। মালপত্র কে নেবে?
            english: Thank you. Who will take the luggage?
