id: stay_safe_in_a_storm
title: Stay safe in a storm
goal: Understand a warning and check that people are safe.
grammar: [purpose_clauses]
tip:
  title: Give the purpose with jate.
  text: '*jate* means “so that,” and the verb after it is in the simple present even when you mean the future: *chabi rakho, jate ḍhukte paro*, “keep the key so that you can get in.” In this clause *na* goes before the verb: *jate brishṭi na ḍhoke*, “so that the rain doesn’t get in.”'
words:
  - id: bonna
    script: বন্যা
    romanization: bonna
    english: flood
    partOfSpeech: noun
    usageNote: 'A flood “happens”: *bonna hoyechhe*. Keep the word for rivers that overflow; a street that is knee-deep after a downpour does not count.'
    culturalNote: Rivers spill over somewhere in Bengal nearly every monsoon, and village houses often stand on raised earth. In a bad year, students and local clubs collect food for those cut off.
    examples:
      - script: গ্রামে বন্যা হয়েছে।
        english: There’s been a flood in the village.
      - script: বন্যার জন্য ট্রেন বন্ধ।
        english: The trains aren’t running because of the flood.
  - id: karent
    script: কারেন্ট
    romanization: karenṭ
    english: electricity
    partOfSpeech: noun
    searchTerms: [power]
    usageNote: 'Power goes and comes like a visitor: *karenṭ chole gechhe*, then *karenṭ eshechhe*.'
    culturalNote: A planned outage is called “load-shedding,” in English. When the lights come back on a hot night, you may hear a cheer from the whole street.
    examples:
      - id: stay_safe_in_a_storm_karent_1
        script: কারেন্ট চলে@chole গেছে।
        english: The power has gone out.
      - script: কারেন্ট কখন আসবে?
        english: When will the power come back?
  - id: nirapod
    script: নিরাপদ
    romanization: nirapôd
    english: safe
    partOfSpeech: adjective
    usageNote: 'It describes a place, a route or drinking water. For people, add *-e*: *nirapôde achhi*, “I’m safe.”'
    culturalNote: Storm warnings tell coastal residents to move to a *nirapôd asrôy*, a safe shelter. After a storm, relatives call around until everyone is accounted for.
    examples:
      - script: এই রাস্তাটা কি নিরাপদ?
        english: Is this road safe?
      - script: আমরা সবাই নিরাপদে আছি।
        english: We are all safe.
  - id: obostha
    script: অবস্থা
    romanization: ôbostha
    english: condition, situation
    partOfSpeech: noun
    usageNote: 'Whatever is in that condition takes the possessive: *rastar ôbostha kharap*, “the road is in bad shape.”'
    culturalNote: Between friends, especially in Dhaka, *ki ôbostha?* is a casual “how are things?” Said of a family, *ôbostha bhalo* means that they are well off.
    examples:
      - script: ওখানে এখন কী অবস্থা?
        english: What’s the situation there now?
      - id: stay_safe_in_a_storm_obostha_2
        script: রাস্তার অবস্থা খুব খারাপ।
        english: The road is in very bad condition.
  - id: bara
    script: বাড়া
    romanization: baṛa
    english: to increase
    partOfSpeech: verb
    searchTerms: [rise]
    usageNote: It is the opposite of *kôma*, for water, fever, prices or wind. *beṛe gechhe* is “it has gone up.”
    culturalNote: 'Monsoon bulletins report each river against its danger mark. At home, *bhat baṛa* means something happier: dishing out the rice.'
    examples:
      - id: stay_safe_in_a_storm_bara_1
        script: নদীর <পানি|জল> বাড়ছে।
        english: The river is rising.
      - script: সবজির দাম অনেক বেড়ে গেছে।
        english: The price of vegetables has gone up a lot.
  - id: jate
    script: যাতে
    romanization: jate
    english: so that
    partOfSpeech: conjunction
    usageNote: Follow it with the simple present, often of *para*. To make the clause negative, put *na* before the verb.
    culturalNote: It is the word of careful instructions and parental advice. A guest will hear *jate kôshṭo na hôy*, “so that you aren’t uncomfortable,” as the reason for every extra pillow.
    examples:
      - id: stay_safe_in_a_storm_jate_1
        script: আস্তে বলুন, যাতে বুঝতে পারি।
        english: Speak slowly so that I can understand. (polite)
      - script: দরজা বন্ধ করো, যাতে বৃষ্টি না ঢোকে।
        english: Close the door so that the rain doesn’t get in. (familiar)
exercises:
  - type: listening
    word: bonna
    distractors: [jhor, megh, agun]
  - type: multipleChoice
    word: nirapod
    optionLanguage: bengali
    distractors: [porishkar, joruri, durbol]
  - type: flashcard
    word: obostha
  - type: matching
    words: [karent, bara, jate, obostha, bonna]
  - type: listening
    sentence: stay_safe_in_a_storm_bara_1
    words: [bara]
    distractors:
      - script: নদীর <পানি|জল> কমছে।
        english: The river is going down.
      - script: ঝড়ের বাতাস বাড়ছে।
        english: The storm wind is picking up.
      - script: নদীর <পানি|জল> ঠান্ডা।
        english: The river water is cold.
  - type: multipleChoice
    sentence: stay_safe_in_a_storm_karent_1
    words: [karent]
    distractors:
      - script: কারেন্ট এসে গেছে।
        english: The power has come back.
      - script: নেটওয়ার্ক চলে@chole গেছে।
        english: The signal has gone.
      - script: বৃষ্টি থেমে গেছে।
        english: The rain has stopped.
  - type: fillBlank
    sentence: stay_safe_in_a_storm_jate_1
    words: [jate]
    gap: যাতে
    distractors: [যদিও, নইলে]
  - type: fillBlank
    sentence: stay_safe_in_a_storm_obostha_2
    words: [obostha]
    gap: রাস্তার
    distractors: [রাস্তা, রাস্তাটা]
  - type: sentenceBuilding
    sentence:
      script: তাড়াতাড়ি চলুন, যাতে দেরি না হয়।
      english: Let’s go quickly so that we aren’t late. (polite)
    words: [jate]
    placedTileCount: 3
    spareTiles: [হই]
  - type: dialogue
    setting: Salma calls during a storm
    turns:
      - speaker: salma
        script: স্যাম, খবরে বলছে রাতে ঝড় আরও বাড়বে। তোমাদের ওখানে কী অবস্থা?
        english: Sam, the news says the storm will get worse tonight. How are things where you are?
      - intent: Say that the power is out but you are safe
        word: nirapod
        sentence:
          script: কারেন্ট নেই, তবে আমরা নিরাপদে আছি।
          english: There’s no power, but we’re safe.
        distractors:
          - script: কারেন্ট আছে, তবে আমরা বিপদে আছি।
            english: There’s power, but we’re in danger.
      - speaker: salma
        script: বাইরে যেও না। আর ফোনটা বেশি ব্যবহার কোরো না।
        english: Don’t go outside. And don’t use your phone too much.
      - intent: Say that you will keep it off so that the battery doesn’t run out
        word: jate
        sentence:
          script: বন্ধ রাখব, যাতে চার্জ শেষ না হয়।
          english: I’ll keep it off so that the battery doesn’t run out.
        distractors:
          - script: বন্ধ রাখব, যাতে কেউ ফোন না করে@kôre।
            english: I’ll keep it off so that nobody calls.
      - speaker: salma
        script: ঠিক আছে, সকালে খবর দিও। আর শোনো, খেয়েছ তো?
        english: All right, let me know in the morning. And listen, you have eaten, haven’t you?
