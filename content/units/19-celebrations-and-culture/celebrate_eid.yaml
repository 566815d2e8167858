id: celebrate_eid
title: Celebrate Eid
goal: Exchange Eid greetings and visit a family.
grammar: []
tip:
  title: One greeting, there and back.
  text: 'Say *id mobarok*, and the answer is the same two words. To talk about the day, put *id* in the possessive: *ider din* is “on Eid day,” *ider chhuṭi* the Eid vacation and *ider namaj* the Eid prayer.'
words:
  - id: id
    script: ঈদ
    romanization: id
    english: Eid
    partOfSpeech: noun
    usageNote: Say it with a long “ee.” *id kôra* is to celebrate it, so people ask where you will “do” Eid.
    culturalNote: 'There are two: *rojar id* ends Ramadan, and *korbanir id*, about ten weeks later, is the feast of sacrifice. Millions leave the cities to spend them at the family home.'
    examples:
      - script: এবার ঈদ কোথায় করবেন?
        english: Where will you (polite) spend Eid this time?
      - script: ঈদের ছুটিতে বাড়ি@bari যাব।
        english: I’ll go home for the Eid vacation.
  - id: id_mobarok
    script: ঈদ মোবারক
    romanization: id mobarok
    english: happy Eid
    partOfSpeech: phrase
    searchTerms: [eid mubarak]
    usageNote: Use it for either Eid, from the evening before until a few days after. You will also hear *mubarok*.
    culturalNote: Friends of every religion exchange this greeting. After the prayer men embrace three times, and children collect gifts of money from their elders.
    examples:
      - script: ঈদ মোবারক! ভেতরে আসুন।
        english: Happy Eid! Please come in.
      - script: বাড়ির সবাইকে ঈদ মোবারক।
        english: Happy Eid to everyone at home.
  - id: namaj
    script: নামাজ
    romanization: namaj
    english: Muslim prayer
    partOfSpeech: noun
    usageNote: 'Prayers are “read”: *namaj pôṛa*. Many speakers, especially in Bangladesh, end the word with a z sound.'
    culturalNote: There are five daily prayers, and a host may slip away for a few minutes to say one. Avoid walking directly in front of someone who is praying.
    examples:
      - id: celebrate_eid_namaj_1
        script: বাবা নামাজ পড়তে গেছেন।
        english: Dad has gone to pray.
      - script: ঈদের নামাজ কখন শুরু হবে?
        english: When will the Eid prayer start?
  - id: roja
    script: রোজা
    romanization: roja
    english: Ramadan fast
    partOfSpeech: noun
    usageNote: 'A fast is “kept,” with *rakha*. The word also stands for the month of Ramadan: *rojar mash*.'
    culturalNote: Those fasting take no food or water from dawn to sunset. The evening meal, *iftar*, brings dates, chickpeas, fritters and puffed rice, and guests who have not fasted are welcome.
    examples:
      - id: celebrate_eid_roja_1
        script: আপনি কি রোজা রেখেছেন?
        english: Are you (polite) fasting?
      - script: রোজার মাসে অফিস তাড়াতাড়ি ছুটি হয়।
        english: The office closes early in Ramadan.
  - id: shemai
    script: সেমাই
    romanization: shemai
    english: sweet vermicelli
    partOfSpeech: noun
    usageNote: It names both the dry noodles and the finished dish. *dudh shemai* is the kind simmered in milk.
    culturalNote: It is the first taste of Eid morning, and every home you visit will serve its own. Take small helpings, because there will be many.
    examples:
      - script: মা ঈদের দিন@din সেমাই রান্না করেন।
        english: Mom cooks sweet vermicelli on Eid day.
      - script: সেমাইটা দারুণ হয়েছে!
        english: The sweet vermicelli has turned out great!
  - id: attiyo
    script: আত্মীয়
    romanization: attiyo
    english: relative
    partOfSpeech: noun
    usageNote: The spelling has an m that you do not say; double the *t* instead. For a distant relative, say *durer attiyo*.
    culturalNote: The circle is wide, taking in cousins of cousins and the in-laws of in-laws. Each has a kinship title, so ask what you should call them.
    examples:
      - script: উনি আমাদের আত্মীয়।
        english: He is a relative of ours.
      - id: celebrate_eid_attiyo_2
        script: ঈদে অনেক আত্মীয় আসেন।
        english: Many relatives come at Eid.
exercises:
  - { type: flashcard, word: id_mobarok }
  - { type: matching, words: [id, namaj, roja, shemai, attiyo] }
  - { type: listening, word: shemai, distractors: [shingara, doi, biriyani] }
  - { type: multipleChoice, word: attiyo, optionLanguage: bengali, distractors: [bondhu, shikkhok, chhatro] }
  - type: listening
    sentence: celebrate_eid_namaj_1
    words: [namaj]
    distractors:
      - script: বাবা বাজার করতে গেছেন।
        english: Dad has gone to do the shopping.
      - script: বাবা নামাজ পড়ে@poṛe ফিরেছেন।
        english: Dad has come back from praying.
      - script: মা নামাজ পড়ছেন।
        english: Mom is praying.
  - type: fillBlank
    sentence: celebrate_eid_roja_1
    words: [roja]
    gap: রেখেছেন
    distractors: [রেখেছি, রেখেছ, রেখেছে]
  - type: multipleChoice
    sentence: celebrate_eid_attiyo_2
    words: [attiyo]
    distractors:
      - script: ঈদে অনেক ছুটি পাই।
        english: I get a lot of time off at Eid.
      - script: ঈদে কোনো আত্মীয় আসেননি।
        english: No relatives came at Eid.
      - script: ঈদে আত্মীয়ের বাড়ি@bari যাই।
        english: I visit a relative’s home at Eid.
  - type: fillBlank
    sentence:
      script: এটা আমার ঈদের জামা।
      english: This is my Eid outfit.
    words: [id]
    gap: ঈদের
    distractors: [ঈদ, ঈদে]
  - type: sentenceBuilding
    sentence:
      script: আমি আপনার হাতের সেমাই খেতে এসেছি।
      english: I’ve come to eat the sweet vermicelli you (polite) make.
    words: [shemai]
    placedTileCount: 3
    spareTiles: [খাব, এসেছেন]
  - type: dialogue
    setting: Eid morning at Salma’s door
    turns:
      - speaker: salma
        script: ঈদ মোবারক, স্যাম! এসো, ভেতরে এসো।
        english: Happy Eid, Sam! Come, come inside.
      - intent: Return the greeting and ask where everyone is
        word: id_mobarok
        script: ঈদ মোবারক! বাকি সবাই কোথায়?
        english: Happy Eid! Where is everyone else?
        distractors:
          - script: ঈদ মোবারক! বাকি সবাই কেমন আছেন?
            english: Happy Eid! How is everyone else?
      - speaker: salma
        script: নামাজ পড়তে গেছে। তুমি বসো, একটু সেমাই খাও।
        english: They’ve gone to pray. You sit down and have some sweet vermicelli.
      - intent: Praise it and ask for a little more
        word: shemai
        script: সেমাইটা অসাধারণ! আরেকটু দেবেন?
        english: The sweet vermicelli is amazing! Could you (polite) give me a little more?
        distractors:
          - script: সেমাইটা অসাধারণ! কিন্তু আর পারব না।
            english: The sweet vermicelli is amazing! But I can’t manage any more.
          - script: সেমাইটা মোটামুটি। একটু চা দেবেন?
            english: The sweet vermicelli is so-so. Could you (polite) give me some tea?
      - speaker: salma
        script: নাও, তবে পেটে জায়গা রেখো। আরও পাঁচজন আত্মীয়ের বাড়ি@bari যেতে হবে!
        english: Here, but leave some room. We have five more relatives to visit!
