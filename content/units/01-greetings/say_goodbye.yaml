id: say_goodbye
title: Say goodbye
goal: Take your leave politely.
grammar: []
tip:
  title: You leave by saying “I’m coming.”
  text: 'Announcing that you are going sounds too final, so people say *ashi*, “I come,” as a promise to return. Lead in with *tahole*, “well then,” and add a good wish: *tahole ashi, bhalo thakben*. To say when you’ll meet, put the time first: *kal dêkha hôbe*, “see you tomorrow.”'
words:
  - id: ashi_goodbye
    script: আসি
    romanization: ashi
    english: goodbye (I’ll be off)
    partOfSpeech: phrase
    synonyms: [nomoshkar]
    searchTerms: [bye]
    usageNote: Only the person who is leaving says it. It is literally “I come,” and *êkhon ashi* or *tahole ashi* makes it less sudden.
    culturalNote: Many people feel that “I’m going” is an unlucky thing to say on leaving a home. The host plays along and answers *ashun*, “come.”
    examples:
      - script: তাহলে আসি@ashi_goodbye।
        english: Well then, I’ll be off.
      - script: আসি@ashi_goodbye, আবার দেখা হবে।
        english: Goodbye, see you again.
  - id: dekha_hobe
    script: দেখা হবে
    romanization: dêkha hôbe
    english: see you
    partOfSpeech: phrase
    synonyms: [ashi_goodbye]
    usageNote: Literally “seeing will happen,” so it stays the same whoever you are talking to. Put *abar* or a time such as *kal* in front.
    culturalNote: It suits people of any religion or age, which makes it a safe goodbye in mixed company. As in English, it doesn’t commit you to a date.
    examples:
      - script: কাল দেখা হবে।
        english: See you tomorrow.
      - script: ঢাকায় দেখা হবে!
        english: See you in Dhaka!
  - id: allah_hafej
    script: আল্লাহ হাফেজ
    romanization: allah hafej
    english: goodbye (Muslim farewell)
    partOfSpeech: phrase
    synonyms: [ashi_goodbye, dekha_hobe]
    searchTerms: [bye, khoda hafez]
    usageNote: Either person can say it, and the reply is the same phrase. In Bangladesh the last sound is usually a z.
    culturalNote: Muslims part with this wish, “may God protect you.” You will also hear the older *khoda hafej*, which means the same.
    examples:
      - script: আসি@ashi_goodbye, আল্লাহ হাফেজ।
        english: I’ll be off. Goodbye.
      - script: আল্লাহ হাফেজ, ভালো থাকবেন।
        english: Goodbye, take care. (polite)
  - id: bhalo_thakben
    script: ভালো থাকবেন
    romanization: bhalo thakben
    english: take care (polite)
    partOfSpeech: phrase
    synonyms: [ashi_goodbye, allah_hafej, dekha_hobe]
    usageNote: It means “stay well” and goes with *apni*. Answer with *apnio*, “you too.”
    culturalNote: This is a warm way to end a call or a message as well as a visit. It is especially fitting when you won’t see the person for a while.
    examples:
      - script: ধন্যবাদ, ভালো থাকবেন।
        english: Thank you, take care. (polite)
      - id: say_goodbye_you_take_care_too
        script: আপনিও ভালো থাকবেন।
        english: You take care too. (polite)
  - id: thik_achhe
    script: ঠিক আছে
    romanization: ṭhik achhe
    english: okay, all right
    partOfSpeech: phrase
    synonyms: [he, ji, acchha, thik]
    searchTerms: [ok]
    usageNote: 'Say it to agree to a plan, or raise your voice to check that someone else agrees. Doubled, it brushes off an apology: “that’s all right.”'
    culturalNote: A sideways tilt of the head often goes with it, or replaces it. The tilt means “okay,” though visitors sometimes mistake it for doubt.
    examples:
      - script: ঠিক আছে, কাল দেখা হবে।
        english: Okay, see you tomorrow.
      - id: say_goodbye_is_the_tea_all_right
        script: চা ঠিক আছে?
        english: Is the tea all right?
  - id: tahole
    script: তাহলে
    romanization: tahole
    english: in that case, well then
    partOfSpeech: conjunction
    usageNote: 'Use it to draw a conclusion from what was just said. It can open a short sentence or close it: *tahole ashi* and *ashi tahole* are equally natural.'
    culturalNote: An *acchha, tahole* is the first hint that a visit is ending. The real goodbye may come ten minutes later, at the door or out by the gate.
    examples:
      - id: say_goodbye_in_that_case_please_come_tomorrow
        script: তাহলে কাল আসুন।
        english: In that case, please come tomorrow. (polite)
      - script: আপনি তাহলে রিনা!
        english: So you’re Rina! (polite)
  - id: ekhon
    script: এখন
    romanization: êkhon
    english: now
    partOfSpeech: adverb
    forms:
      - { script: এখনই, romanization: êkhoni, english: right now, grammar: emphatic }
    usageNote: It comes early in the sentence and starts with the vowel of “cat.” For “right now,” say *êkhoni*.
    culturalNote: “Not now,” *êkhon na*, is a gentle way to put off more tea or food. It leaves your host free to offer again later, and they will.
    examples:
      - id: say_goodbye_ill_be_off_now
        script: এখন আসি@ashi_goodbye।
        english: I’ll be off now.
      - id: say_goodbye_how_are_you_now
        script: এখন কেমন আছেন?
        english: How are you now? (polite)
  - id: kal
    script: কাল
    romanization: kal
    english: tomorrow, yesterday
    partOfSpeech: adverb
    forms:
      - { script: কালকে, romanization: kalke, english: 'tomorrow, yesterday' }
      - { script: কালকের, romanization: kalker, english: 'tomorrow’s, yesterday’s', grammar: possessive }
    usageNote: The same word means “tomorrow” and “yesterday,” and the verb’s tense tells you which. In speech it is often *kalke*.
    culturalNote: When a date must be beyond doubt, as in the news or a notice, people write *agamikal* for tomorrow and *gôtokal* for yesterday. Conversation rarely needs them.
    examples:
      - id: say_goodbye_please_come_again_tomorrow
        script: কাল আবার আসুন।
        english: Please come again tomorrow. (polite)
      - script: কাল খুব গরম ছিল।
        english: It was very hot yesterday.
exercises:
  - { type: flashcard, word: ashi_goodbye }
  - { type: listening, word: allah_hafej, distractors: [assalamu_alaikum, dhonnobad, thik_achhe] }
  - { type: matching, words: [thik_achhe, tahole, ekhon, kal, bhalo_thakben] }
  - { type: multipleChoice, word: dekha_hobe, optionLanguage: bengali, distractors: [thik_achhe, dukkhito, dhonnobad] }
  - type: listening
    sentence: say_goodbye_how_are_you_now
    words: [ekhon]
    distractors:
      - say_goodbye_ill_be_off_now
      - say_goodbye_is_the_tea_all_right
      - say_goodbye_please_come_again_tomorrow
  - type: fillBlank
    sentence: say_goodbye_you_take_care_too
    words: [apni, bhalo_thakben]
    gap: আপনিও
    distractors: [আমিও, এটাও]
  - type: multipleChoice
    sentence: say_goodbye_in_that_case_please_come_tomorrow
    words: [tahole, kal]
    optionLanguage: bengali
    distractors:
      - script: তাহলে এখন বলুন।
        english: In that case, please say it now. (polite)
      - script: তাহলে এখানে আসুন।
        english: In that case, please come here. (polite)
      - script: তাহলে আবার বলুন।
        english: In that case, please say it again. (polite)
  - type: sentenceBuilding
    sentence: say_goodbye_is_the_tea_all_right
    words: [thik_achhe]
    placedTileCount: 1
    spareTiles: [আছেন, গরম]
  - type: sentenceBuilding
    sentence:
      script: ধন্যবাদ, আবার দেখা হবে।
      english: Thank you, see you again.
    words: [abar, dekha_hobe]
    placedTileCount: 1
    spareTiles: [এখন, আছে]
  - type: dialogue
    setting: After tea with Rina’s mother
    turns:
      - intent: Say that you’ll be off now
        word: ashi_goodbye
        script: তাহলে এখন আসি@ashi_goodbye।
        english: Well then, I’ll be off now.
        distractors:
          - script: তাহলে এখানে বসুন।
            english: Well then, please sit here. (polite)
      - speaker: salma
        script: এখনই? আর একটু বসুন না!
        english: Already? Do stay a little longer!
      - intent: Promise to see her again tomorrow
        word: dekha_hobe
        script: কাল আবার দেখা হবে।
        english: See you again tomorrow.
        distractors: [come_in_and_sit_please_have_a_little_more_tea]
      - speaker: salma
        script: ঠিক আছে। ভালো থাকবেন।
        english: All right. Take care.
      - intent: Wish her the same and say goodbye
        word: allah_hafej
        script: আপনিও। আল্লাহ হাফেজ।
        english: You too. Goodbye. (polite)
        distractors:
          - script: আমিও। আপনি কেমন আছেন?
            english: Me too. How are you? (polite)
      - speaker: salma
        script: আল্লাহ হাফেজ। এই মিষ্টিটা নিয়ে যান!
        english: Goodbye. Take these sweets with you!
