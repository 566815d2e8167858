id: spot_the_animals
title: Spot the animals
goal: Name the animals around you.
grammar: []
tip:
  title: Every animal “calls.”
  text: 'One verb, *ḍaka*, covers singing, barking, mooing and meowing: *pakhi ḍakchhe*, “birds are singing.” If an animal scares you, you “get” fear, *ami kukur bhôy pai*, or fear “strikes” you, *amar bhôy lagchhe*.'
words:
  - id: pakhi
    script: পাখি
    romanization: pakhi
    english: bird
    partOfSpeech: noun
    usageNote: Count birds with *-ṭa* and make them plural with *-gulo*. Keep the final i clear, since *pakha* is a fan.
    culturalNote: Bangladesh’s national bird is the *doyel*, a black-and-white songbird. *pakhi* is also a pet name for someone you love.
    examples:
      - script: গাছে একটা সুন্দর পাখি বসেছে।
        english: A beautiful bird has landed in the tree.
      - script: সকালে অনেক পাখি ডাকে।
        english: A lot of birds sing in the morning.
  - id: goru
    script: গরু
    romanization: goru
    english: cow
    partOfSpeech: noun
    usageNote: It covers cattle of either sex. Cow’s milk is *gorur dudh* and beef is *gorur mangsho*.
    culturalNote: Most Hindus revere the cow and don’t eat beef, while for many Muslims beef is a festive dish. Ask before you serve it or order it for the table.
    examples:
      - script: এটা কি গরুর দুধ?
        english: Is this cow’s milk?
      - script: রাস্তায় একটা গরু দাঁড়িয়ে আছে।
        english: There’s a cow standing in the road.
  - id: kukur
    script: কুকুর
    romanization: kukur
    english: dog
    partOfSpeech: noun
    usageNote: 'Add *baccha* for a puppy: *kukurer baccha*. Said of a person, either is a serious insult.'
    culturalNote: Most neighborhoods have their own street dogs, fed by tea stalls and residents. Leave unfamiliar ones alone, and see a doctor at once after any bite.
    examples:
      - script: কুকুরটা কিছু করবে না।
        english: The dog won’t hurt you.
      - script: রাতে কুকুরগুলো খুব ডাকে।
        english: The dogs bark a lot at night.
  - id: biral
    script: বিড়াল
    romanization: biṛal
    english: cat
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: বেড়াল, romanization: beṛal }
    usageNote: '*biṛal* is the usual written form, and *beṛal* is how Kolkata says it. A particular cat takes *-ṭa*.'
    culturalNote: A nickname calls the cat *bagher mashi*, the tiger’s aunt. Someone who only looks meek and innocent is a “wet cat.”
    examples:
      - script: <বিড়ালটা|বেড়ালটা> মাছ খেয়ে নিয়েছে!
        english: The cat has eaten the fish!
      - script: আমাদের একটা সাদা <বিড়াল|বেড়াল> আছে।
        english: We have a white cat.
  - id: bagh
    script: বাঘ
    romanization: bagh
    english: tiger
    partOfSpeech: noun
    usageNote: The breath after the g is faint at the end of the word but clear before an ending, as in *bagher*.
    culturalNote: The Bengal tiger is the national animal of both Bangladesh and India. In the Sundarbans, Hindus and Muslims alike ask the forest guardian Bonbibi for protection from it.
    examples:
      - script: সুন্দরবনে বাঘ আছে।
        english: There are tigers in the Sundarbans.
      - script: আপনি কখনো বাঘ দেখেছেন?
        english: Have you ever seen a tiger?
  - id: bhoy
    script: ভয়
    romanization: bhôy
    english: fear
    partOfSpeech: noun
    searchTerms: [afraid, scared]
    usageNote: '*bhôy pawa* takes a plain subject, *ami bhôy pai*, while *bhôy laga* takes the possessive, *amar bhôy lage*.'
    culturalNote: A proverb warns that night falls just where the tiger is feared. People quote it when the very thing they dreaded happens.
    examples:
      - script: ভয় নেই, আমি আছি।
        english: Don’t be afraid, I’m here.
      - script: ঝড়ের সময় আমার ভয় লাগে।
        english: I get scared during storms.
  - id: daka
    script: ডাকা
    romanization: ḍaka
    english: to call out, to summon
    partOfSpeech: verb
    usageNote: 'The person you call takes *-ke*: *make ḍako*, “call Mom.” It means calling out or sending for someone, not phoning.'
    culturalNote: Nearly everyone has a *ḍak nam*, a “calling name” used at home, which may be nothing like the name on their passport.
    examples:
      - script: মা তোমাকে ডাকছেন।
        english: Mom is calling you.
      - script: একটা রিকশা ডেকে দেবেন?
        english: Could you call a rickshaw for me?
exercises:
  - { type: matching, words: [pakhi, goru, kukur, biral, bagh] }
  - { type: listening, word: kukur, distractors: [pakhi, goru, biral] }
  - { type: flashcard, word: daka }
  - { type: multipleChoice, word: bhoy, distractors: [chinta, betha, khide] }
  - type: listening
    sentence:
      script: <বিড়ালটা|বেড়ালটা> বিছানার নিচে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
      english: The cat is sleeping under the bed.
    words: [biral]
    distractors:
      - script: কুকুরটা বিছানার নিচে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: The dog is sleeping under the bed.
      - script: <বিড়ালটা|বেড়ালটা> টেবিলের ওপরে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: The cat is sleeping on the table.
      - script: গরুটা গাছের নিচে <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: The cow is sleeping under the tree.
  - type: fillBlank
    sentence:
      script: গাছে একটা পাখি ডাকছে।
      english: A bird is singing in the tree.
    words: [pakhi, daka]
    gap: ডাকছে
    distractors: [ডাকছি, ডাকছেন, ডাকছ]
  - type: multipleChoice
    sentence:
      script: গ্রামে আমাদের দুটো গরু আছে।
      english: We have two cows in the village.
    words: [goru]
    optionLanguage: bengali
    distractors:
      - script: গ্রামে আমাদের দুটো কুকুর আছে।
        english: We have two dogs in the village.
      - script: গ্রামে আমাদের কোনো গরু নেই।
        english: We have no cows in the village.
      - script: গ্রামে ওদের দুটো গরু আছে।
        english: They have two cows in the village.
  - type: fillBlank
    sentence:
      script: আমার খুব ভয় লাগছে।
      english: I’m very scared.
    words: [bhoy]
    gap: আমার
    distractors: [আমি, আমরা]
  - type: sentenceBuilding
    sentence:
      script: আমি কখনো বাঘ দেখিনি।
      english: I’ve never seen a tiger.
    words: [bagh]
    placedTileCount: 2
    spareTiles: [দেখেছি, না]
  - type: dialogue
    setting: After dark at a guesthouse near the Sundarbans
    turns:
      - speaker: amit
        script: শুনছ? বাইরে কিছু একটা ডাকছে।
        english: Do you hear that? Something’s calling outside.
      - intent: Ask whether it’s a tiger, and say that you’re scared
        word: bagh
        script: বাঘ নাকি? আমার ভয় লাগছে!
        english: Is it a tiger? I’m scared!
        distractors:
          - script: পাখি নাকি? আমার ভালো লাগছে!
            english: Is it a bird? I like it!
          - script: বাঘ নাকি? আমি দেখতে যাব!
            english: Is it a tiger? I’ll go and look!
      - speaker: amit
        script: দাঁড়াও, দেখি। না না, ওটা তো পাশের বাড়ির গরু!
        english: Hang on, let me look. No, no, it’s the cow from next door!
      - intent: Ask why the cow is mooing so late at night
        word: goru
        script: গরুটা এত রাতে ডাকছে কেন?
        english: Why is the cow mooing so late at night?
        distractors:
          - script: গরুটা এত রাতে খাচ্ছে কেন?
            english: Why is the cow eating so late at night?
          - script: কুকুরটা এত রাতে ডাকছে কেন?
            english: Why is the dog barking so late at night?
      - speaker: amit
        script: মনে হয় ও তোমাকে দেখে@dekhe ভয় পেয়েছে!
        english: I think she saw you and got scared!
