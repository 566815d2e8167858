id: talk_about_hobbies
title: What do you love?
goal: Talk about what you enjoy doing.
grammar: []
tip:
  title: Loving to do something.
  text: 'Put the *-te* form of a verb before *bhalobashi*: *ami gan gaite bhalobashi*, “I love to sing.” The milder *bhalo lage* works the same way but takes *amar* instead of *ami*: *amar gan gaite bhalo lage*.'
words:
  - id: bhalobasha
    script: ভালোবাসা
    romanization: bhalobasha
    english: to love
    partOfSpeech: verb
    synonyms: [bhalo_laga, pochhondo]
    usageNote: 'Only the second half changes: *bhalobashi*, *bhalobashen*. A person you love takes *-ke*, and the dictionary form is also the noun “love.”'
    culturalNote: '*ami tomake bhalobashi* fills songs and movies but is seldom said aloud to parents. Families tend to show love by asking whether you have eaten.'
    examples:
      - id: talk_about_hobbies_bhalobasha_1
        script: আমি রান্না করতে ভালোবাসি।
        english: I love to cook.
      - script: সবাই তোমাকে খুব ভালোবাসে।
        english: Everyone loves you (familiar) very much.
  - id: shokh
    script: শখ
    romanization: shôkh
    english: hobby
    partOfSpeech: noun
    usageNote: Name the hobby with the dictionary form of a verb. *shôkh kore* means doing something just because you fancied it.
    culturalNote: It also covers a cherished whim, such as a rooftop garden or a costly sari. Calling a thing *shôkher* tells people that it is your pride and joy.
    examples:
      - script: আপনার শখ কী?
        english: What’s your (polite) hobby?
      - script: শখ করে@kore শাড়িটা কিনেছি।
        english: I bought the sari as a treat for myself.
  - id: gawa
    script: গাওয়া
    romanization: gawa
    english: to sing
    partOfSpeech: verb
    usageNote: 'It usually brings its object along: *gan gawa*. Many forms have an extra *i*, as in *gaite* and *gaibo*; *gan kôra* means the same.'
    culturalNote: Many children take singing lessons with a harmonium, starting on songs by Tagore or Nazrul. At a family gathering, a guest may well be asked for a song.
    examples:
      - script: মিতা খুব ভালো গান@gan গায়।
        english: Mita sings very well.
      - script: একটা গান@gan গাইবেন?
        english: Will you (polite) sing a song?
  - id: aka
    script: আঁকা
    romanization: ãka
    english: to draw
    partOfSpeech: verb
    usageNote: '*chhobi ãka* covers both drawing and painting pictures. Painting a wall is *rông kôra*.'
    culturalNote: For weddings and festivals, people draw *alpona*, looping white patterns, on floors and even along whole streets.
    examples:
      - id: talk_about_hobbies_aka_1
        script: রিনা ছবি আঁকতে ভালোবাসে।
        english: Rina loves to paint.
      - script: এটা কে এঁকেছে?
        english: Who drew this?
  - id: kobita
    script: কবিতা
    romanization: kobita
    english: poem
    partOfSpeech: noun
    searchTerms: [poetry]
    usageNote: The same word means one poem or poetry in general. A poet is a *kobi*.
    culturalNote: Reciting poetry, *abritti*, is a performing art with its own classes and stars. Plenty of people can still say poems that they learned at school.
    examples:
      - script: আমি মাঝে মাঝে কবিতা লিখি।
        english: I sometimes write poetry.
      - script: এটা নজরুলের কবিতা।
        english: This is a poem by Nazrul.
  - id: kriket
    script: ক্রিকেট
    romanization: krikeṭ
    english: cricket
    partOfSpeech: noun
    usageNote: Play it with *khêla*. On a match day people drop the name and just speak of *khêla*, “the game.”
    culturalNote: Bangladesh’s team is known as the Tigers, and Kolkata’s Eden Gardens is among the sport’s most famous grounds. Asking the score starts a conversation at any tea stall.
    examples:
      - id: talk_about_hobbies_kriket_1
        script: ছেলেরা মাঠে ক্রিকেট খেলছে।
        english: The boys are playing cricket in the field.
      - script: আমি ক্রিকেট একদম বুঝি না।
        english: I don’t understand cricket at all.
exercises:
  - { type: flashcard, word: shokh }
  - { type: listening, word: kobita, distractors: [golpo, chhobi, gan] }
  - { type: matching, words: [bhalobasha, gawa, aka, kriket, kobita] }
  - { type: multipleChoice, word: aka, optionLanguage: bengali, distractors: [lekha, gawa, khela] }
  - type: listening
    sentence: talk_about_hobbies_kriket_1
    words: [kriket]
    distractors:
      - script: ছেলেরা ঘরে ক্রিকেট দেখছে।
        english: The boys are watching cricket indoors.
      - script: মেয়েরা মাঠে ক্রিকেট খেলছে।
        english: The girls are playing cricket in the field.
      - script: ছেলেরা মাঠে <দৌড়াচ্ছে|দৌড়োচ্ছে>।
        english: The boys are running in the field.
  - type: fillBlank
    sentence: talk_about_hobbies_bhalobasha_1
    words: [bhalobasha]
    gap: ভালোবাসি
    distractors: [ভালোবাসে, ভালোবাসেন, ভালোবাসো]
  - type: sentenceBuilding
    sentence: talk_about_hobbies_aka_1
    words: [aka]
    placedTileCount: 1
    spareTiles: [আঁকি, ভালোবাসি]
  - type: fillBlank
    sentence:
      script: আমার গান@gan গাইতে ভালো লাগে।
      english: I like singing.
    words: [gawa]
    gap: গাইতে
    distractors: [গাইব, গাই, গাইলাম]
  - type: dialogue
    setting: You find Mita practicing at her harmonium
    turns:
      - speaker: mita
        script: গান@gan আমার ছোটবেলার শখ। তোমার শখ কী?
        english: Singing has been my hobby since childhood. What’s yours?
      - intent: Say you love reading poetry
        word: bhalobasha
        script: আমি কবিতা পড়তে ভালোবাসি।
        english: I love to read poetry.
        distractors:
          - script: আমি কবিতা লিখতে ভালোবাসি।
            english: I love to write poetry.
          - script: আমি ক্রিকেট দেখতে ভালোবাসি।
            english: I love to watch cricket.
      - speaker: mita
        script: বাবা শুনলে তোমাকে আর ছাড়বেন না! গান@gan গাইতে পারো?
        english: If Dad hears that, he’ll never let you go! Can you sing?
      - intent: Admit that you only sing in the bathroom
        word: gawa
        script: আমি শুধু বাথরুমে গাই!
        english: I only sing in the bathroom!
        distractors:
          - script: আমি শুধু গান@gan শুনি!
            english: I only listen to songs!
      - speaker: mita
        script: তাতেই হবে। এসো, দুজনে গাই।
        english: That’ll do. Come on, let’s sing together.
