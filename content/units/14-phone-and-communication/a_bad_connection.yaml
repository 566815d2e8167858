id: a_bad_connection
title: I can’t hear you
goal: Cope with a bad connection.
grammar: [impersonal_passive]
tip:
  title: Say what can be done without saying by whom.
  text: 'A verbal noun plus the third person of *jawa* means that something can be done: *shona jay*, “it can be heard.” On a bad line, say *shona jacchhe na*, “I can’t hear,” which blames nobody. The pattern works with other verbs too: *dêkha jacchhe* is “it’s visible,” and *bôsha jabe?* is “is it OK to sit?”'
words:
  - id: jore
    script: জোরে
    romanization: jore
    english: loudly, fast
    partOfSpeech: adverb
    synonyms: [taratari]
    usageNote: 'It means “with force,” so the verb decides the sense: loudly with *bôla*, fast with *chalano*. Its opposite in both senses is *aste*.'
    culturalNote: Take care with a driver, who will hear a bare *jore* as “speed up.” If you want him to speak up, say *jore bolun* in full.
    examples:
      - script: একটু জোরে বলুন।
        english: Please speak a little louder.
      - script: এত জোরে চালাবেন না।
        english: Please don’t drive so fast.
  - id: lain
    script: লাইন
    romanization: lain
    english: line, queue
    partOfSpeech: noun
    usageNote: A dropped call is *lain keṭe gêlo*, “the line got cut.” To stand in line is *laine dãṛano*.
    culturalNote: Some ticket counters and polling stations have separate lines for women and men, so look before you join one.
    examples:
      - id: a_bad_connection_lain_1
        script: হঠাৎ লাইন কেটে গেল।
        english: The call suddenly dropped.
      - script: লাইনে দাঁড়ান।
        english: Please stand in line.
  - id: awaj
    script: আওয়াজ
    romanization: awaj
    english: noise
    partOfSpeech: noun
    synonyms: [shobdo]
    usageNote: It covers noise, the volume of a device and the sound of a voice on a call. *awaj kômano* is to turn the sound down.
    culturalNote: City drivers honk to announce themselves, not only in anger, so expect plenty of *awaj* on any call from the street.
    examples:
      - id: a_bad_connection_awaj_1
        script: এখানে খুব আওয়াজ হচ্ছে।
        english: It’s very noisy here.
      - script: আওয়াজটা একটু কমাও।
        english: Turn the sound down a little. (familiar)
  - id: netwark
    script: নেটওয়ার্ক
    romanization: neṭwark
    english: signal, network
    partOfSpeech: noun
    usageNote: 'Where English says “signal,” Bengali says “network”: *neṭwark nei*, or *neṭwark pacchhi na*, “I’m not getting any.”'
    culturalNote: Many people carry SIM cards from two companies and switch when one has no signal. If a number fails, ask whether there is another.
    examples:
      - id: a_bad_connection_netwark_1
        script: এখানে নেটওয়ার্ক নেই।
        english: There’s no signal here.
      - id: a_bad_connection_netwark_2
        script: ছাদে ভালো নেটওয়ার্ক পাওয়া যায়।
        english: You can get a good signal on the roof.
  - id: ebar
    script: এবার
    romanization: ebar
    english: this time
    partOfSpeech: adverb
    synonyms: [ekhon]
    usageNote: It marks a new attempt or the next step, so it often translates as “now.” Keep it apart from *abar*, “again.”
    culturalNote: 'With seasons and festivals it means “this year.” Guests also use it to start leaving: *ebar uṭhi*, “I’ll get up now.”'
    examples:
      - id: a_bad_connection_ebar_1
        script: এবার শোনা যাচ্ছে?
        english: Can you hear me now?
      - script: এবার খুব শীত পড়েছে।
        english: It’s been very cold this year.
  - id: arek
    script: আরেক
    romanization: arek
    english: another
    partOfSpeech: adjective
    synonyms: [ar, aro, beshi, onno]
    forms:
      - { script: আরেকটা, romanization: arekṭa, english: another one }
      - { script: আরেকবার, romanization: arekbar, english: once more }
      - { script: আরেকটু, romanization: arekṭu, english: a little more }
      - { script: আরেকজন, romanization: arekjôn, english: another person }
    usageNote: It is *ar* and *êk* run together. Add an ending to get *arekṭa*, another one, *arekbar*, once more, and *arekṭu*, a little more.
    culturalNote: '*arek din hôbe*, “it will happen another day,” turns down an invitation while leaving the door open.'
    examples:
      - script: আরেকবার বলবেন?
        english: Could you say that once more? (polite)
      - script: আরেক কাপ চা খাবেন?
        english: Will you have another cup of tea? (polite)
exercises:
  - type: multipleChoice
    word: jore
    distractors: [aste, abar, ekhon]
  - type: flashcard
    word: netwark
  - type: matching
    words: [lain, awaj, ebar, arek, netwark]
  - type: listening
    sentence: a_bad_connection_awaj_1
    words: [awaj]
    distractors:
      - a_bad_connection_netwark_1
      - script: এখানে খুব বৃষ্টি হচ্ছে।
        english: It’s raining hard here.
      - script: এখানে অনেক লম্বা লাইন।
        english: There’s a very long line here.
  - type: multipleChoice
    sentence: a_bad_connection_lain_1
    words: [lain]
    distractors:
      - script: হঠাৎ বৃষ্টি শুরু হলো।
        english: It suddenly started to rain.
      - script: লাইনে অনেক লোক।
        english: There are a lot of people in line.
      - script: হঠাৎ একটা ফোন এল।
        english: Suddenly a call came.
  - type: fillBlank
    sentence: a_bad_connection_ebar_1
    words: [ebar]
    gap: শোনা
    distractors: [শুনি, শুনুন]
  - type: fillBlank
    sentence: a_bad_connection_netwark_2
    words: [netwark]
    gap: যায়
    distractors: [যাই, যান]
  - type: sentenceBuilding
    sentence:
      script: কিছুই শোনা যাচ্ছে না।
      english: I can’t hear a thing.
    words: [shona]
    placedTileCount: 1
    spareTiles: [যাচ্ছি, দেখা]
  - type: sentenceBuilding
    sentence:
      script: আরেকটু জোরে বলুন।
      english: Please speak a bit louder.
    words: [jore]
    spareTiles: [আস্তে]
  - type: dialogue
    setting: Amit calls from a busy street
    turns:
      - speaker: amit
        script: হ্যালো, স্যাম? আমি অমিত। শোনা যাচ্ছে?
        english: Hello, Sam? It’s Amit. Can you hear me?
      - intent: Say that you can’t hear, and ask him to speak up
        word: jore
        sentence:
          script: শোনা যাচ্ছে না। একটু জোরে বলো।
          english: I can’t hear. Speak a little louder. (familiar)
        distractors:
          - script: বোঝা যাচ্ছে না। একটু আস্তে বলো।
            english: I can’t follow. Speak a little more slowly. (familiar)
      - speaker: amit
        script: রাস্তায় খুব আওয়াজ। দাঁড়াও, দোকানে ঢুকছি। এবার?
        english: The street is very noisy. Hold on, I’m going into the shop. How about now?
      - intent: Say that you can hear clearly now
        word: ebar
        sentence:
          script: হ্যাঁ, এবার পরিষ্কার শোনা যাচ্ছে।
          english: Yes, I can hear clearly now.
        distractors:
          - script: না, এখনো কিছু শোনা যাচ্ছে না।
            english: No, I still can’t hear anything.
          - script: হ্যাঁ, এবার পরিষ্কার দেখা যাচ্ছে।
            english: Yes, I can see clearly now.
      - speaker: amit
        script: বাহ! কিন্তু কেন ফোন করলাম, ভুলে@bhola গেছি!
        english: Great! But I’ve forgotten why I called!
