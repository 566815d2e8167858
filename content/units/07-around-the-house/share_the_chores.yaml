id: share_the_chores
title: Share the chores
goal: Say what has to be done at home.
grammar: [obligation]
tip:
  title: Say “have to” with an infinitive and hôbe.
  text: 'Put *hôbe* after the *-te* form of a verb: *kapoṛ dhute hôbe*, “the clothes have to be washed.” *hôbe* stays the same for everyone, and the person, if you name one, is *amake* or *amar*, never *ami*. Adding *na* lifts the duty: *dhute hôbe na* is “there’s no need to wash it.”'
words:
  - id: dhowa
    script: ধোয়া
    romanization: dhowa
    english: to wash
    partOfSpeech: verb
    usageNote: 'Many forms have *dhu-*: *dhui*, “I wash,” *dhute*, “to wash.” It is for clothes, dishes and hands; washing your whole body is *gosol* or *snan*.'
    culturalNote: '*hat dhuye nin*, “wash your hands,” is how a host tells you that the meal is ready. Many dining rooms have a small sink for the purpose.'
    examples:
      - script: কাপগুলো আমি ধোব।
        english: I’ll wash the cups.
      - script: হাত কোথায় ধোব?
        english: Where can I wash my hands?
  - id: kapor
    script: কাপড়
    romanization: kapoṛ
    english: clothes, cloth
    partOfSpeech: noun
    synonyms: [jama]
    usageNote: It means fabric as well as clothes or laundry in general. One shirt is a *jama*, and the pair *jama kapoṛ* takes in your whole wardrobe.
    culturalNote: 'Laundry is often scrubbed and beaten by hand, which has its own verb: *kapoṛ kacha*. In West Bengal that is the usual phrase even when a machine does the work.'
    examples:
      - id: share_the_chores_wash_clothes
        script: আজ কাপড় ধুতে হবে।
        english: The clothes have to be washed today.
      - script: এই শাড়ির কাপড়টা খুব হালকা।
        english: The fabric of this sari is very light.
  - id: porishkar
    script: পরিষ্কার
    romanization: porishkar
    english: clean, clear
    partOfSpeech: adjective
    usageNote: Add *kôra* for the verb “to clean.” It also describes a clear sky, clear handwriting and clear speech.
    culturalNote: Floors are swept and mopped daily in most homes, because dust settles fast and people go barefoot indoors.
    examples:
      - script: ঘরটা পরিষ্কার করতে হবে।
        english: The room has to be cleaned.
      - script: আপনি খুব পরিষ্কার বাংলা বলেন।
        english: You speak very clear Bengali. (polite)
  - id: moyla
    script: ময়লা
    romanization: môyla
    english: dirty, trash
    partOfSpeech: adjective
    usageNote: 'It is both adjective and noun: *môyla jama* is a dirty shirt, and *môyla* alone is dirt or trash.'
    culturalNote: In many city neighborhoods a collector with a cart comes by each day and whistles or calls out for the household trash.
    examples:
      - id: share_the_chores_dirty_shirt
        script: এই জামাটা ময়লা।
        english: This shirt is dirty.
      - script: ময়লা কোথায় ফেলব?
        english: Where do I throw the trash?
  - id: baire
    script: বাইরে
    romanization: baire
    english: outside
    partOfSpeech: adverb
    forms:
      - { script: বাইরের, romanization: bairer, english: 'outer, from outside' }
    usageNote: Alone it means “outside” or “out.” After a possessive it is “outside of,” and *desher baire* is “abroad.”
    culturalNote: '*bairer khabar*, “outside food,” is anything from a restaurant or stall. Parents are quick to blame it for an upset stomach.'
    examples:
      - id: share_the_chores_go_out
        script: আমাকে একটু বাইরে যেতে হবে।
        english: I have to go out for a bit.
      - script: বাইরে খুব গরম।
        english: It’s very hot outside.
  - id: chhad
    script: ছাদ
    romanization: chhad
    english: roof
    partOfSpeech: noun
    usageNote: '*chhade* means “on the roof” or “up to the roof.” The word is for a flat, solid roof, and indoors it also means the ceiling.'
    culturalNote: The roof is a city family’s yard. People dry laundry and pickles there, grow chilies in pots, fly kites and stroll in the evening.
    examples:
      - script: চলো, ছাদে যাই।
        english: Come on, let’s go up to the roof. (familiar)
      - script: আমাদের ছাদটা অনেক বড়।
        english: Our roof is really big.
exercises:
  - { type: flashcard, word: dhowa }
  - { type: matching, words: [kapor, chhad, porishkar, moyla, baire] }
  - { type: listening, word: chhad, distractors: [ghor, dorja, baranda] }
  - type: multipleChoice
    sentence: share_the_chores_dirty_shirt
    words: [moyla]
    distractors:
      - script: এই জামাটা পরিষ্কার।
        english: This shirt is clean.
      - script: এই জামাটা পুরোনো।
        english: This shirt is old.
      - script: এই ঘরটা ময়লা।
        english: This room is dirty.
  - type: listening
    sentence: share_the_chores_wash_clothes
    words: [kapor, dhowa]
    distractors:
      - script: আজ কাপড় ধুতে হবে না।
        english: The clothes don’t have to be washed today.
      - script: আজ রান্না করতে হবে।
        english: The cooking has to be done today.
      - script: আজ কাপড় আনতে হবে।
        english: The clothes have to be picked up today.
  - type: fillBlank
    sentence: share_the_chores_go_out
    words: [baire]
    gap: যেতে
    distractors: [যাই, যাব, যাচ্ছি]
  - type: sentenceBuilding
    sentence:
      script: রান্নাঘরটা পরিষ্কার করতে হবে।
      english: The kitchen has to be cleaned.
    words: [porishkar]
    placedTileCount: 1
    spareTiles: [হব, ময়লা]
  - type: fillBlank
    sentence:
      script: তোমাকে কাপ ধুতে হবে না।
      english: You don’t have to wash the cups. (familiar)
    words: [dhowa]
    gap: তোমাকে
    distractors: [তুমি, তোমরা]
  - type: sentenceBuilding
    sentence:
      script: ছাদ থেকে@theke কাপড় আনতে হবে।
      english: The clothes have to be brought in from the roof.
    words: [chhad, kapor]
    placedTileCount: 2
    spareTiles: [ধুতে, আনি]
  - type: dialogue
    setting: Cleaning day with Rina
    turns:
      - speaker: rina
        script: আজ অনেক কাজ। ঘরগুলো খুব ময়লা।
        english: There’s a lot to do today. The rooms are really dirty.
      - intent: Ask what you have to do
        word: kora
        script: আমাকে কী করতে হবে?
        english: What do I have to do?
        distractors:
          - script: আমাকে কোথায় যেতে হবে?
            english: Where do I have to go?
      - speaker: rina
        script: বারান্দাটা পরিষ্কার করতে হবে। কাপড়ও ধুতে হবে।
        english: The balcony has to be cleaned. The clothes have to be washed too.
      - intent: Say you will clean the balcony
        word: porishkar
        script: আমি বারান্দা পরিষ্কার করব।
        english: I’ll clean the balcony.
        distractors:
          - script: আমি বারান্দায় চা খাব।
            english: I’ll have tea on the balcony.
          - script: আমি ছাদ পরিষ্কার করব।
            english: I’ll clean the roof.
      - speaker: rina
        script: দারুণ! তাহলে কাপড় ধোবে তানভীর। কিন্তু ও কোথায়?
        english: Great! Then Tanvir will do the laundry. But where is he?
      - intent: Tell her he is asleep on the roof
        word: chhad
        script: ও ছাদে <ঘুমাচ্ছে|ঘুমোচ্ছে>!
        english: He’s sleeping on the roof!
        distractors:
          - script: ও বাইরে যাচ্ছে!
            english: He’s going out!
          - script: ও ছাদে কাজ করছে!
            english: He’s working on the roof!
