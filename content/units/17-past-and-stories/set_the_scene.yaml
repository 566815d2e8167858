id: set_the_scene
title: What were you doing?
goal: Say what was going on when something happened.
grammar: [past_continuous]
tip:
  title: What was going on.
  text: 'Change the *-chhi* of the present continuous to *-chhilam*: *khacchhi*, “I am eating,” becomes *khacchhilam*, “I was eating.” The other persons end in *-chhile*, *-chhilen* and *-chhilo*. Link the scene to the event with *jôkhon … tôkhon*, “when … then.”'
words:
  - id: jokhon
    script: যখন
    romanization: jôkhon
    english: when (linking clauses)
    partOfSpeech: conjunction
    synonyms: [kokhon, kobe]
    searchTerms: [while]
    usageNote: It never asks a question; that is the job of *kôkhon*. Its clause comes first, and *tôkhon* usually opens the second half.
    culturalNote: Joined to its partner as *jôkhon-tôkhon*, it means “at any old time,” the way close friends and neighbors feel free to drop in.
    examples:
      - id: set_the_scene_jokhon_1
        script: তুমি যখন ফোন করলে, তখন খাচ্ছিলাম।
        english: I was eating when you (familiar) called.
      - script: যখন সময় পাবেন, চলে@chole আসবেন।
        english: Come over when you (polite) have time.
  - id: ondhokar
    script: অন্ধকার
    romanization: ôndhokar
    english: dark, darkness
    partOfSpeech: noun
    usageNote: One word serves as noun and adjective. “In the dark” is *ôndhokare*, and “to get dark” takes *hôwa*.
    culturalNote: Dusk is short in Bengal, and even in June it is dark by about half past seven. Elders like everyone to be home before then.
    examples:
      - script: বাইরে অন্ধকার হয়ে গেছে।
        english: It has gotten dark outside.
      - script: অন্ধকারে কিছু দেখা যাচ্ছিল না।
        english: You couldn’t see anything in the dark.
  - id: dhoka
    script: ঢোকা
    romanization: ḍhoka
    english: to enter
    partOfSpeech: verb
    usageNote: The place you enter takes *-e* or *-te*, and the vowel rises in forms such as *ḍhuki*. To invite someone in, say *bhetore ashun* instead.
    culturalNote: Shoes come off before you enter a mosque, a temple and most homes. A row of sandals at the door is your cue.
    examples:
      - script: ঘরে একটা পাখি ঢুকেছে।
        english: A bird has gotten into the room.
      - script: কোন দরজা দিয়ে@diye ঢুকব?
        english: Which door do I go in by?
  - id: dourano
    script: দৌড়ানো
    romanization: douṛano
    english: to run
    partOfSpeech: verb
    regionalVariant: { region: westBengal, script: দৌড়োনো, romanization: douṛono }
    usageNote: 'The short form *douṛe* pairs with verbs of motion: *douṛe jawa* is to go at a run.'
    culturalNote: People use it for errands as much as for exercise. *douṛadouṛi* is all the running around that a wedding or a piece of paperwork demands.
    examples:
      - id: set_the_scene_dourano_1
        script: বাচ্চারা ছাদে <দৌড়াচ্ছিল|দৌড়োচ্ছিল>।
        english: The children were running on the roof.
      - script: বাস ধরতে <দৌড়াতে|দৌড়োতে> হলো।
        english: I had to run to catch the bus.
  - id: obak
    script: অবাক
    romanization: ôbak
    english: surprised
    partOfSpeech: adjective
    usageNote: Use *hôwa* to be surprised and *kôra* to surprise someone. The cause goes first, often with *dekhe* or *shune*, “on seeing” or “on hearing.”
    culturalNote: Its literal sense is “speechless.” Expect to cause this reaction often, since few people expect a foreigner to speak Bengali.
    examples:
      - id: set_the_scene_obak_1
        script: খবরটা শুনে অবাক হলাম।
        english: I was surprised to hear the news.
      - script: তুমি তো আমাকে অবাক করলে!
        english: Well, you (familiar) have surprised me!
  - id: ghotona
    script: ঘটনা
    romanization: ghôṭona
    english: incident, event
    partOfSpeech: noun
    usageNote: It covers anything that happened and is worth telling. *shotti ghôṭona* is a true story.
    culturalNote: '*ghôṭona ki?* is a casual “what’s going on?”, heard especially in Bangladesh when a crowd gathers or a friend is acting oddly.'
    examples:
      - script: একটা মজার ঘটনা বলি।
        english: Let me tell you about a funny incident.
      - id: set_the_scene_ghotona_2
        script: এটা অনেক বছর আগের ঘটনা।
        english: This happened many years ago.
exercises:
  - { type: multipleChoice, word: ondhokar, distractors: [alo, awaj, jhor] }
  - { type: flashcard, word: jokhon }
  - { type: matching, words: [dhoka, dourano, obak, ghotona, ondhokar] }
  - { type: listening, word: dhoka, distractors: [thama, fera, hata] }
  - type: listening
    sentence: set_the_scene_dourano_1
    words: [dourano]
    distractors:
      - script: বাচ্চারা ছাদে খেলছিল।
        english: The children were playing on the roof.
      - script: বাচ্চারা রাস্তায় <দৌড়াচ্ছে|দৌড়োচ্ছে>।
        english: The children are running in the street.
      - script: বাচ্চারা ঘরে <ঘুমাচ্ছিল|ঘুমোচ্ছিল>।
        english: The children were sleeping in the room.
  - type: fillBlank
    sentence: set_the_scene_jokhon_1
    words: [jokhon]
    gap: খাচ্ছিলাম
    distractors: [খাচ্ছিলে, খাব, খাচ্ছিলেন]
  - type: sentenceBuilding
    sentence: set_the_scene_obak_1
    words: [obak]
    placedTileCount: 1
    spareTiles: [হলেন, শুনব]
  - type: fillBlank
    sentence:
      script: আমি যখন ঢুকলাম, মা তখন রান্না করছিলেন।
      english: When I went in, Mom was cooking.
    words: [dhoka]
    gap: যখন
    distractors: [যদি, নইলে, কারণ]
  - type: multipleChoice
    sentence: set_the_scene_ghotona_2
    words: [ghotona]
    optionLanguage: bengali
    distractors:
      - script: এটা কয়েক মাস আগের ঘটনা।
        english: This happened a few months ago.
      - script: এটা অনেক বছর আগের ছবি।
        english: This is a photo from many years ago.
      - script: এটা গত সপ্তাহের ঘটনা।
        english: This happened last week.
  - type: dialogue
    setting: At breakfast, Anjali investigates a noise in the night
    turns:
      - speaker: anjali
        script: কাল রাতে একটা আওয়াজ হলো। তুমি তখন কী করছিলে?
        english: There was a noise last night. What were you doing at the time?
      - intent: Say you were reading when something got into the kitchen
        word: dhoka
        script: বই পড়ছিলাম। হঠাৎ রান্নাঘরে কিছু একটা ঢুকল।
        english: I was reading. Suddenly something got into the kitchen.
        distractors:
          - script: বই পড়ছিলাম। তারপর রান্নাঘরে গিয়ে চা বানালাম।
            english: I was reading. Then I went to the kitchen and made tea.
      - speaker: anjali
        script: বলো কী! কী ছিল ওটা?
        english: You don’t say! What was it?
      - intent: Say it was a cat, drinking milk in the dark
        word: ondhokar
        script: একটা <বিড়াল|বেড়াল>! অন্ধকারে দুধ খাচ্ছিল।
        english: A cat! It was drinking milk in the dark.
        distractors:
          - script: একটা <বিড়াল|বেড়াল>! অন্ধকারে মাছ খাচ্ছিল।
            english: A cat! It was eating fish in the dark.
          - script: আমি অন্ধকারে বসে@boshe দুধ খাচ্ছিলাম।
            english: I was sitting in the dark drinking milk.
      - speaker: anjali
        script: এই তাহলে ঘটনা! আমি তো ভেবেছিলাম অমিত!
        english: So that’s what happened! And here I was thinking it was Amit!
