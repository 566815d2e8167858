id: stuck_in_traffic
title: Stuck in traffic
goal: Say where you are and when you will arrive.
grammar: [compound_verbs]
tip:
  title: A second verb finishes the first.
  text: Put the main verb in its *-e* form and let a helper carry the tense and person. *jawa* adds a sense of completion, so *põuchhe gechhi* is “I’ve arrived,” with no going involved. *dewa* shows that something is let go or done for someone, as in *bas chheṛe diyechhe*, “the bus has left.”
words:
  - id: gari
    script: গাড়ি
    romanization: gaṛi
    english: car
    partOfSpeech: noun
    searchTerms: [vehicle]
    usageNote: Alone it usually means a car, but a bus or train can be a *gaṛi* too. Driving is *gaṛi chalano*.
    culturalNote: Families with a car often employ a driver, and rental cars usually come with one. “I’ll send the car” is a warm offer to a guest.
    examples:
      - script: আপনি গাড়ি চালাতে পারেন?
        english: Can you drive?
      - script: গাড়ি এসে গেছে, চলুন।
        english: The car is here, let’s go.
  - id: jem
    script: জ্যাম
    romanization: jêm
    english: traffic jam
    partOfSpeech: noun
    usageNote: 'You “fall into” a jam: *jême poṛechhi*. News reports use the formal *janjôṭ*.'
    culturalNote: In Dhaka and Kolkata, traffic is both the standard small talk and the excuse for lateness that nobody questions.
    examples:
      - script: আজ রাস্তায় খুব জ্যাম।
        english: The traffic is terrible today.
      - script: এক ঘণ্টা ধরে@dhore জ্যামে বসে@boshe আছি।
        english: I’ve been sitting in traffic for an hour.
  - id: pouchhano
    script: পৌঁছানো
    romanization: põuchhano
    english: to arrive
    partOfSpeech: verb
    synonyms: [asha_come]
    searchTerms: [reach]
    usageNote: The destination takes *-e*, as in *sṭeshône põuchhabo*. *põuchhe dewa* is to take someone to where they are going.
    culturalNote: As you leave, hosts will ask you to let them know when you get home. They mean it, and may call if you forget.
    examples:
      - script: আমরা পৌঁছে গেছি।
        english: We’ve arrived.
      - script: আমি তোমাকে বাড়ি@bari পৌঁছে দেব।
        english: I’ll drop you home.
  - id: kotokkhon
    script: কতক্ষণ
    romanization: kôtokkhon
    english: how long (in minutes or hours)
    partOfSpeech: adverb
    synonyms: [kotodin]
    usageNote: Pair it with *lagbe* to ask how long something will take. For days or longer, use *kôtodin*.
    culturalNote: '*ar kôtokkhon?*, “how much longer?”, is the call every latecomer gets. The customary answer is five minutes, wherever they are.'
    examples:
      - script: যেতে কতক্ষণ লাগবে?
        english: How long will it take to get there?
      - script: কতক্ষণ ধরে@dhore দাঁড়িয়ে আছ?
        english: How long have you been standing here?
  - id: pray
    script: প্রায়
    romanization: pray
    english: almost, about
    partOfSpeech: adverb
    usageNote: Before a number it means “about,” and before a verb or adjective, “almost.” With an extra *-i*, *prayi* means “often.”
    culturalNote: '*pray eshe gechhi*, “I’m almost there,” is said with great optimism. Friends learn to ask exactly which corner you have reached.'
    examples:
      - script: আমি প্রায় এসে গেছি।
        english: I’m almost there.
      - script: প্রায় <দুই|দু> ঘণ্টা লাগবে।
        english: It will take about two hours.
  - id: bhir
    script: ভিড়
    romanization: bhiṛ
    english: crowd
    partOfSpeech: noun
    usageNote: 'It is a noun, so a crowded bus has crowd in it: *base khub bhiṛ*.'
    culturalNote: At a food stall, a crowd is taken as a recommendation. During Eid shopping and Durga Puja, joining it is half the fun.
    examples:
      - script: ট্রেনে আজ খুব ভিড়।
        english: The train is very crowded today.
      - script: আমার ভিড় ভালো লাগে না।
        english: I don’t like crowds.
  - id: opekkha_kora
    script: অপেক্ষা করা
    romanization: ôpekkha kôra
    english: to wait
    partOfSpeech: verb
    synonyms: [thama, darano]
    forms:
      - { script: অপেক্ষা, romanization: ôpekkha, english: wait }
    usageNote: 'The person or thing you wait for takes the possessive and *jonno*: *tomar jonno ôpekkha korchhi*.'
    culturalNote: Receptionists and recorded messages say *ôpekkha korun*. For a wait of a few seconds, friends just say *dãṛao*.
    examples:
      - script: সবাই আপনার জন্য অপেক্ষা করছে।
        english: Everyone is waiting for you.
      - script: আর একটু অপেক্ষা করুন।
        english: Please wait a little longer.
exercises:
  - { type: listening, word: gari, distractors: [bari, bhara, rasta] }
  - { type: matching, words: [jem, bhir, pray, kotokkhon, gari] }
  - { type: flashcard, word: opekkha_kora }
  - { type: multipleChoice, word: pouchhano, distractors: [darano, ghora, chhara] }
  - type: multipleChoice
    sentence:
      script: এত ভিড়ে বাসে উঠব না।
      english: I won’t get on the bus in such a crowd.
    words: [bhir]
    distractors:
      - script: এত রাতে বাসে উঠব না।
        english: I won’t get on the bus so late at night.
      - script: এত ভিড়ে গাড়ি চালাব না।
        english: I won’t drive in such a crowd.
      - script: এত দূরে বাসে যাব না।
        english: I won’t go so far by bus.
  - type: fillBlank
    sentence:
      script: আমি স্টেশনে পৌঁছে গেছি।
      english: I’ve arrived at the station.
    words: [pouchhano]
    gap: পৌঁছে
    distractors: [পৌঁছাতে, পৌঁছাব]
  - type: listening
    sentence:
      script: কাজ প্রায় শেষ হয়ে গেছে।
      english: The work is almost finished.
    words: [pray]
    distractors:
      - script: কাজ এইমাত্র শুরু হয়েছে।
        english: The work has just started.
      - script: টিকিট সব শেষ হয়ে গেছে।
        english: The tickets are all sold out.
      - script: আজ অনেক দেরি হয়ে গেছে।
        english: It has gotten very late today.
  - type: fillBlank
    sentence:
      script: আপনার গাড়ি এসে গেছে।
      english: Your car has arrived. (polite)
    words: [gari]
    gap: গেছে
    distractors: [গেছি, গেছেন, দিয়েছে]
  - type: sentenceBuilding
    sentence:
      script: আমি বাসের জন্য অপেক্ষা করছি।
      english: I’m waiting for the bus.
    words: [opekkha_kora]
    placedTileCount: 2
    spareTiles: [পাশে, করছেন]
  - type: dialogue
    setting: Rina calls from outside the movie theater
    turns:
      - speaker: rina
        script: স্যাম, তুমি কোথায়? সিনেমা তো শুরু হয়ে যাবে!
        english: Sam, where are you? The movie is about to start!
      - intent: Say that you are stuck in traffic
        word: jem
        script: আমি জ্যামে পড়ে@poṛe গেছি।
        english: I’ve gotten stuck in traffic.
        distractors:
          - script: আমি বাড়ি@bari পৌঁছে গেছি।
            english: I’ve arrived home.
          - script: আমি টিকিট কেটে নিয়েছি।
            english: I’ve bought my ticket.
      - speaker: rina
        script: আর কতক্ষণ লাগবে?
        english: How much longer will it take?
      - intent: Say about ten minutes, and ask her to wait
        word: opekkha_kora
        script: প্রায় দশ মিনিট। একটু অপেক্ষা করো।
        english: About ten minutes. Wait a little. (familiar)
        distractors:
          - script: প্রায় দশ মিনিট। তুমি ভেতরে চলে@chole যাও।
            english: About ten minutes. You go on inside. (familiar)
          - script: প্রায় এক ঘণ্টা। একটু অপেক্ষা করো।
            english: About an hour. Wait a little. (familiar)
      - speaker: rina
        script: আচ্ছা। তানভীর তো এখনো ঘুম থেকেই@theke ওঠেনি!
        english: All right. Tanvir isn’t even out of bed yet!
