id: 21
title: Emergencies and help
shortTitle: Emergencies
bengaliTitle: { script: সাহায্য, romanization: shahajjo }
description: Call for help, report a loss and stay safe.
icon: alert-circle
isFree: false
lessons:
  - call_for_help
  - report_an_accident
  - lost_and_found
  - at_the_police_station
  - stay_safe_in_a_storm
words:
  - id: bhumikompo
    script: ভূমিকম্প
    romanization: bhumikômpo
    english: earthquake
    partOfSpeech: noun
    usageNote: It joins *bhumi*, “ground,” and *kômpo*, “trembling,” and it “happens” with *hôwa*.
    culturalNote: Tremors from the Himalayas and Myanmar are felt in Bengal from time to time. In Hindu neighborhoods, some people blow conch shells when the ground shakes.
    examples:
      - script: কাল রাতে ভূমিকম্প হয়েছে।
        english: There was an earthquake last night.
      - script: ভূমিকম্পের সময় টেবিলের নিচে যান।
        english: During an earthquake, get under a table. (polite)
  - id: ghurnijhor
    script: ঘূর্ণিঝড়
    romanization: ghurnijhôṛ
    english: cyclone
    partOfSpeech: noun
    synonyms: [jhor]
    usageNote: Literally “whirling storm,” it is the word in forecasts. In conversation, people often say just *jhôṛ* or the storm’s name.
    culturalNote: They form over the Bay of Bengal, mostly just before and after the monsoon. People on the coast date events by storms such as Sidr, Aila and Amphan.
    examples:
      - script: একটা বড় ঘূর্ণিঝড় আসছে।
        english: A big cyclone is coming.
      - script: ঘূর্ণিঝড়ে অনেক গাছ ভেঙে গেছে।
        english: Many trees came down in the cyclone.
  - id: mombati
    script: মোমবাতি
    romanization: mombati
    english: candle
    partOfSpeech: noun
    usageNote: The parts are *mom*, “wax,” and *bati*, “lamp.” You light one with *jalano*.
    culturalNote: Many homes keep a few in a known drawer for power cuts. At Kali Puja, rows of them line balconies in West Bengal.
    examples:
      - script: ঘরে মোমবাতি আছে?
        english: Are there any candles in the house?
      - script: মোমবাতির আলোয় খেতে বসলাম।
        english: We sat down to eat by candlelight.
  - id: asroy
    script: আশ্রয়
    romanization: asrôy
    english: shelter
    partOfSpeech: noun
    usageNote: Take it with *newa* and give it with *dewa*. A public shelter is an *asrôykendro*.
    culturalNote: Along the coast, concrete cyclone shelters stand on tall pillars. Many serve as schools for the rest of the year.
    examples:
      - script: সবাই স্কুলে আশ্রয় নিয়েছে।
        english: Everyone has taken shelter in the school.
      - script: ঝড়ের রাতে ওঁরা আমাদের আশ্রয় দিয়েছিলেন।
        english: They gave us shelter on the night of the storm.
  - id: ahoto
    script: আহত
    romanization: ahoto
    english: injured
    partOfSpeech: adjective
    usageNote: To be injured is *ahoto hôwa*. Don’t confuse it with *nihoto*, “killed,” which often appears in the same headline.
    culturalNote: Reporters and the police use this word. Someone helping you up after a fall will more likely ask *legechhe?* or *bêtha peyechhen?*
    examples:
      - script: দুর্ঘটনায় দুজন আহত হয়েছেন।
        english: Two people were injured in the accident.
      - script: আহত যাত্রীরা এখন হাসপাতালে।
        english: The injured passengers are in the hospital now.
  - id: ukil
    script: উকিল
    romanization: ukil
    english: lawyer
    partOfSpeech: noun
    usageNote: This is the spoken word; newspapers prefer *ainjibi*. To hire one, people say *ukil dhôra*, “catch a lawyer.”
    culturalNote: You can spot them around any courthouse by their black coats. A child who argues every point is told that they will make a fine one.
    examples:
      - script: আমি একজন উকিলের <সাথে|সঙ্গে> কথা বলতে চাই।
        english: I want to speak to a lawyer.
      - script: আমার মামা উকিল।
        english: My mother’s brother is a lawyer.
  - id: dhakka
    script: ধাক্কা
    romanization: dhakka
    english: push, collision
    partOfSpeech: noun
    usageNote: '*dhakka dewa* is to push or hit something, and *dhakka khawa*, “to eat a push,” is to get bumped.'
    culturalNote: Rickshaws nudge each other all day in slow traffic, with no more than a shout exchanged. The word also serves for an emotional or financial blow.
    examples:
      - script: ধাক্কা দেবেন না!
        english: Don’t push! (polite)
      - script: বাসটা একটা রিকশাকে ধাক্কা দিয়েছে।
        english: The bus hit a rickshaw.
  - id: mohila
    script: মহিলা
    romanization: mohila
    english: woman
    partOfSpeech: noun
    searchTerms: [lady]
    usageNote: Use it to talk about a woman, never to address her. *bhôdromohila*, “lady,” is more courteous if she can hear you.
    culturalNote: It marks the seats, lines and train cars reserved for women. A woman can ask for a *mohila pulish*, a female officer, at a police station.
    examples:
      - script: এই সিটগুলো মহিলাদের জন্য।
        english: These seats are for women.
      - script: এখানে কি মহিলা ডাক্তার আছেন?
        english: Is there a female doctor here?
  - id: purush
    script: পুরুষ
    romanization: purush
    english: man, male
    partOfSpeech: noun
    synonyms: [lok, manush]
    usageNote: It contrasts men with women. For “a man” in the street, say *êkjôn lok*.
    culturalNote: Look for it opposite *mohila* on restroom doors and at security checks. It also means a generation, as when a family has run a shop for *tin purush*.
    examples:
      - script: পুরুষদের লাইন ওদিকে।
        english: The men’s line is that way.
      - script: এখানে পুরুষদের ঢোকা নিষেধ।
        english: Men are not allowed in here.
