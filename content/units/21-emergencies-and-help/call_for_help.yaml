id: call_for_help
title: Call for help
goal: Raise the alarm and get help fast.
grammar: []
tip:
  title: In an emergency, keep it short.
  text: 'Shout *bãchao!*, “save me!”, to anyone at all; nobody expects the polite form. Once someone is listening, give a polite request with *dôya kore* in front: *dôya kore pulish ḍakun*, “please call the police.” The emergency number is 999 in Bangladesh and 112 in India.'
words:
  - id: bachano
    script: বাঁচানো
    romanization: bãchano
    english: to save, to rescue
    partOfSpeech: verb
    synonyms: [shahajjo_kora]
    searchTerms: [help]
    usageNote: The cry for help is *bãchao!*, and the person saved takes *-ke*. The verb also covers saving time or money.
    culturalNote: Shout it only in real danger, since people will come running. Said with a sigh, *bãchalen*, “you saved me,” thanks someone for solving a small problem.
    examples:
      - script: বাঁচাও! কেউ আছেন?
        english: Help! Is anyone there?
      - id: call_for_help_bachano_2
        script: আপনি আমার জীবন বাঁচিয়েছেন।
        english: You saved my life. (polite)
  - id: agun
    script: আগুন
    romanization: agun
    english: fire
    partOfSpeech: noun
    usageNote: 'A fire breaks out with *laga*: *agun legechhe*. To raise the alarm, just shout *agun! agun!*'
    culturalNote: Ask for the “fire service” in Bangladesh and the *dômkôl* in West Bengal. When shoppers say the market is on fire, they usually mean the prices.
    examples:
      - script: রান্নাঘরে আগুন লেগেছে!
        english: The kitchen is on fire!
      - script: আগুনের কাছে যেও না।
        english: Don’t go near the fire. (familiar)
  - id: bipod
    script: বিপদ
    romanization: bipôd
    english: danger, trouble
    partOfSpeech: noun
    synonyms: [shomoshsha, oshubidha]
    usageNote: 'You “fall into” it: *bipôde poṛechhi* is “I’m in trouble.” It is much stronger than *shômoshsha*.'
    culturalNote: '*bipôde bondhur porichôy*, “a friend is known in trouble,” is a saying learned in childhood. *ki bipôd!* also serves as “what a nuisance!”'
    examples:
      - id: call_for_help_bipod_1
        script: আমি খুব বিপদে পড়েছি।
        english: I’m in serious trouble.
      - script: এখন আর কোনো বিপদ নেই।
        english: There’s no danger anymore.
  - id: pulish
    script: পুলিশ
    romanization: pulish
    english: police
    partOfSpeech: noun
    usageNote: It means one officer or the whole force, and as the force it takes the plain third-person verb. Summon them with *pulish ḍaka*.
    culturalNote: Address an officer as *apni*. Kolkata’s city police are easy to spot in white uniforms, and traffic police in either city are good people to ask for directions.
    examples:
      - script: তাড়াতাড়ি পুলিশ ডাকুন!
        english: Call the police, quickly! (polite)
      - script: পুলিশ এসে গেছে।
        english: The police have arrived.
  - id: shabdhan
    script: সাবধান
    romanization: shabdhan
    english: careful
    partOfSpeech: adjective
    forms:
      - { script: সাবধানে, romanization: shabdhane, english: carefully }
    usageNote: 'Alone it means “watch out!” Before a verb, add *-e*: *shabdhane namun*, “get down carefully.”'
    culturalNote: '*shabdhane jaben*, “go carefully,” is an everyday goodbye to someone setting off. It shows affection and does not mean that the road is dangerous.'
    examples:
      - id: call_for_help_shabdhan_1
        script: সাবধান, গাড়ি আসছে!
        english: Watch out, a car is coming!
      - script: সাবধানে রাস্তা পার হবেন।
        english: Cross the street carefully. (polite)
  - id: doya_kore
    script: দয়া করে
    romanization: dôya kore
    english: please
    partOfSpeech: phrase
    usageNote: Literally “doing a kindness,” it goes at or near the start of a request. For small favors, *ekṭu* and a polite verb are enough.
    culturalNote: Bengalis say it far less often than English speakers say “please.” It belongs to announcements and earnest appeals, and it can sound sarcastic within a family.
    examples:
      - id: call_for_help_doya_kore_1
        script: দয়া করে আমাকে সাহায্য করুন।
        english: Please help me. (polite)
      - script: দয়া করে লাইনে দাঁড়ান।
        english: Please stand in line. (polite)
exercises:
  - type: listening
    word: agun
    distractors: [alo, jhor, batash]
  - type: flashcard
    word: bachano
  - type: multipleChoice
    word: bipod
    optionLanguage: bengali
    distractors: [khobor, shujog, bhir]
  - type: matching
    words: [pulish, shabdhan, doya_kore, bachano, agun]
  - type: listening
    sentence: call_for_help_shabdhan_1
    words: [shabdhan]
    distractors:
      - script: সাবধান, ট্রেন আসছে!
        english: Watch out, a train is coming!
      - script: দাঁড়ান, পুলিশ আসছে!
        english: Wait, the police are coming! (polite)
      - script: সাবধান, রাস্তা ভেজা!
        english: Watch out, the road is wet!
  - type: fillBlank
    sentence: call_for_help_bipod_1
    words: [bipod]
    gap: বিপদে
    distractors: [বিপদের, আগুনের]
  - type: fillBlank
    sentence: call_for_help_doya_kore_1
    words: [doya_kore]
    gap: আমাকে
    distractors: [আমি, আমরা]
  - type: sentenceBuilding
    sentence:
      script: পাশের বাড়িতে আগুন লেগেছে!
      english: The house next door is on fire!
    words: [agun]
    placedTileCount: 1
    spareTiles: [লেগেছি]
  - type: sentenceBuilding
    sentence: call_for_help_bachano_2
    words: [bachano]
    placedTileCount: 1
    spareTiles: [বাঁচিয়েছি]
  - type: dialogue
    setting: Banging on a neighbor’s door at night
    turns:
      - speaker: neighbor
        script: কী হয়েছে? এত রাতে ডাকছেন কেন?
        english: What’s happened? Why are you calling me so late at night?
      - intent: Tell him that there is a fire on the second floor
        word: agun
        sentence:
          script: দোতলায় আগুন লেগেছে! বাইরে আসুন!
          english: There’s a fire on the second floor! Come outside! (polite)
        distractors:
          - script: দোতলায় পুলিশ এসেছে! বাইরে আসুন!
            english: The police are on the second floor! Come outside! (polite)
      - speaker: neighbor
        script: কী বলছেন! আমি সবাইকে ডাকছি।
        english: What! I’ll call everyone.
      - intent: Beg him to phone for help first
        word: doya_kore
        sentence:
          script: দয়া করে আগে সাহায্যের জন্য ফোন করুন!
          english: Please phone for help first! (polite)
        distractors:
          - script: দয়া করে আগে আমার মালপত্র নিয়ে আসুন!
            english: Please bring my luggage first! (polite)
      - speaker: neighbor
        script: করছি। সিঁড়ি দিয়ে@diye নামুন। আপনি আমাদের বাঁচালেন!
        english: I’m calling now. Go down by the stairs. You’ve saved us!
      - intent: Tell him to come down carefully too
        word: shabdhan
        sentence:
          script: আপনিও সাবধানে নামুন।
          english: You come down carefully too. (polite)
        distractors:
          - script: আপনিও ওপরে থাকুন।
            english: You stay upstairs too. (polite)
