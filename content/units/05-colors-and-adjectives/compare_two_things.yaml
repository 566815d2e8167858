id: compare_two_things
title: Which is better?
goal: Compare two things and choose one.
grammar: [comparison]
tip:
  title: The adjective never changes.
  text: 'There is no “-er” or “-est.” Put the thing you compare against in the possessive and add *cheye*: *eṭa oṭar cheye bhalo*, “this is better than that.” For the top of the list, put *shôbcheye* before the adjective: *shôbcheye bhalo*, “the best.”'
words:
  - id: cheye
    script: চেয়ে
    romanization: cheye
    english: than
    partOfSpeech: postposition
    synonyms: [theke]
    usageNote: 'It follows a possessive: *amar cheye*, “than me.” In speech *theke* often takes its place.'
    culturalNote: Who is older than whom decides what relatives call each other, so cousins know exactly who is *bôṛo*, even by a month.
    examples:
      - id: compare_two_things_older_than
        script: রিনা তানভীরের চেয়ে@cheye বড়।
        english: Rina is older than Tanvir.
      - script: এর চেয়ে@cheye ছোট ব্যাগ আছে?
        english: Do you have a smaller bag than this?
  - id: shobcheye
    script: সবচেয়ে
    romanization: shôbcheye
    english: most
    partOfSpeech: adverb
    usageNote: It is *shôb* plus *cheye*, “than all,” and goes right before the adjective.
    culturalNote: You will also hear *shôbtheke*, especially in West Bengal. Ask with either which sweet shop is best, and expect a debate.
    examples:
      - id: compare_two_things_which_best
        script: কোনটা সবচেয়ে ভালো?
        english: Which one is the best?
      - script: বাড়িতে তুলি@name সবচেয়ে ছোট।
        english: Tuli is the youngest in the house.
  - id: purono
    script: পুরোনো
    romanization: purono
    english: old (of things)
    partOfSpeech: adjective
    usageNote: 'It is the opposite of *notun* and never gives a person’s age: a *purono bondhu* is a friend of long standing.'
    culturalNote: A worn-out sari is rarely thrown away. Layers of old ones are stitched into a soft quilt called a *kãtha*.
    examples:
      - script: এই বাড়িটা অনেক পুরোনো।
        english: This house is very old.
      - script: মিতা রিনার পুরোনো বন্ধু।
        english: Mita is an old friend of Rina’s.
  - id: kharap
    script: খারাপ
    romanization: kharap
    english: bad
    partOfSpeech: adjective
    usageNote: It also means “out of order” for machines, “unwell” with *shorir* (body) and “sad” with *mon* (mind).
    culturalNote: '*kharap na*, “not bad,” can be real approval. To fault someone’s cooking or taste, people prefer something softer than *kharap*.'
    examples:
      - script: রংটা খারাপ না।
        english: The color isn’t bad.
      - script: একটা খারাপ খবর আছে।
        english: I have some bad news.
  - id: bhari
    script: ভারী
    romanization: bhari
    english: heavy
    partOfSpeech: adjective
    usageNote: 'It describes loads, rain and rich meals. Before another adjective it is a quaint “very”: *bhari shundôr*.'
    culturalNote: '*bhari khabar*, “heavy food,” means a filling meal such as rice or biryani, as opposed to snacks.'
    examples:
      - id: compare_two_things_heavy_bag
        script: আপনার ব্যাগটা খুব ভারী।
        english: Your bag is very heavy. (polite)
      - script: এখন ভারী কিছু খাব না।
        english: I won’t eat anything heavy now.
  - id: halka
    script: হালকা
    romanization: halka
    english: light (in weight or shade)
    partOfSpeech: adjective
    usageNote: Put it before a color for a pale shade, or before *gôrom* for “lukewarm.”
    culturalNote: A host’s promise of *halka kichhu*, “something light,” can still turn out to be three plates of snacks.
    examples:
      - script: এই চশমাটা খুব হালকা।
        english: These glasses are very light.
      - script: হালকা নীল শাড়িটা দেখুন।
        english: Have a look at the light blue sari.
  - id: pochhondo
    script: পছন্দ
    romanization: pôchhondo
    english: liking, choice
    partOfSpeech: noun
    synonyms: [bhalo_laga]
    usageNote: 'The person takes the possessive and no verb is needed: *amar eṭa pôchhondo*. *pôchhondo kôra* is to like or to pick out.'
    culturalNote: After handing over a gift, people ask *pôchhondo hoyechhe?*, “do you like it?” The happy answer is *khub*.
    examples:
      - id: compare_two_things_which_like
        script: আপনার কোনটা পছন্দ?
        english: Which one do you like? (polite)
      - script: তোমার পছন্দ খুব ভালো।
        english: You have very good taste. (familiar)
exercises:
  - { type: flashcard, word: cheye }
  - { type: multipleChoice, word: purono, distractors: [notun, kharap, bhari] }
  - { type: matching, words: [kharap, bhari, halka, pochhondo, shobcheye] }
  - { type: listening, word: halka, distractors: [bhari, lomba, holud] }
  - type: multipleChoice
    sentence: compare_two_things_older_than
    words: [cheye]
    distractors:
      - script: তানভীর রিনার চেয়ে@cheye বড়।
        english: Tanvir is older than Rina.
      - script: রিনা তানভীরের চেয়ে@cheye ব্যস্ত।
        english: Rina is busier than Tanvir.
      - script: রিনা দেখতে তানভীরের মতো।
        english: Rina looks like Tanvir.
  - type: listening
    sentence: compare_two_things_which_best
    words: [shobcheye]
    distractors:
      - script: কোনটা সবচেয়ে খারাপ?
        english: Which one is the worst?
      - compare_two_things_which_like
      - script: কোনটা বেশি পুরোনো?
        english: Which one is older?
  - type: fillBlank
    sentence:
      script: এটা ওটার চেয়ে@cheye ভারী।
      english: This one is heavier than that one.
    words: [cheye, bhari]
    gap: ওটার
    distractors: [ওটা, ওটাকে]
  - type: fillBlank
    sentence:
      script: আমার নীল রং পছন্দ।
      english: I like the color blue.
    words: [pochhondo]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: sentenceBuilding
    sentence:
      script: এই বইটা সবচেয়ে পুরোনো।
      english: This book is the oldest.
    words: [shobcheye, purono]
    placedTileCount: 1
    spareTiles: [ভারী, নতুন]
  - type: dialogue
    setting: In Amit’s bookshop, choosing a book for a train ride
    turns:
      - speaker: amit
        script: এই দুটো বই খুব ভালো। বড়টা নতুন, ছোটটা পুরোনো।
        english: These two books are very good. The big one is new and the small one is old.
      - intent: Say the new one is a bit too heavy
        word: bhari
        sentence:
          script: নতুনটা একটু বেশি ভারী।
          english: The new one is a bit too heavy.
        distractors:
          - script: পুরোনোটা একটু বেশি ভারী।
            english: The old one is a bit too heavy.
          - script: নতুনটা খুব হালকা।
            english: The new one is very light.
      - speaker: amit
        script: ঠিক। ছোটটা ওটার চেয়ে@cheye অনেক হালকা, ছবিও আছে।
        english: True. The small one is much lighter than that, and it has pictures too.
      - intent: Say this is the one you like
        word: pochhondo
        sentence:
          script: এটাই আমার পছন্দ।
          english: This is the one I like.
        distractors:
          - script: এটাই সবচেয়ে খারাপ।
            english: This one is the worst.
      - speaker: amit
        script: তুলিরও@name এটাই সবচেয়ে পছন্দ!
        english: It’s Tuli’s favorite too!
