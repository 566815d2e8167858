id: what_are_you_doing
title: What are you doing?
goal: Say what you are doing right now.
grammar: []
tip:
  title: The ending tells you who is doing it.
  text: 'For something in progress, add *-chhi* for *ami*, *-chho* for *tumi*, *-chhen* for *apni* and *-chhe* for *o*. The stem vowel often changes before these endings, so *lekha* gives *likhchhi* and *shona* gives *shunchhi*. Since the ending names the person, the pronoun can go: *ki korchho? gan shunchhi.*'
words:
  - id: pora_read
    script: পড়া
    romanization: pôṛa
    english: to read, to study, to fall
    partOfSpeech: verb
    synonyms: [shekha]
    usageNote: '*boi poṛchhi* is “I’m reading a book,” and plain *poṛchhi* is often “I’m studying.” When the subject is rain or a dropped cup, the same verb means “to fall.”'
    culturalNote: Adults often open a conversation with a child by asking *kon klase pôṛo?*, “which grade are you in?”
    examples:
      - script: একটা বই পড়ছি।
        english: I’m reading a book.
      - script: আমার বোন ঢাকায় পড়ে@pôṛe।
        english: My sister studies in Dhaka.
  - id: lekha
    script: লেখা
    romanization: lekha
    english: to write
    partOfSpeech: verb
    usageNote: The *e* becomes *i* in *likhi*, *likhchhi* and *likhun*. As a noun, *lekha* is a piece of writing.
    culturalNote: Many Hindu children write their first letters at a ceremony called *hatekhoṛi*, often on the day of Saraswati Puja.
    examples:
      - script: এখানে আপনার নাম লিখুন।
        english: Write your name here. (polite)
      - id: what_are_you_doing_learning_to_write
        script: আমি বাংলা লিখতে শিখছি।
        english: I’m learning to write Bengali.
  - id: shona
    script: শোনা
    romanization: shona
    english: to listen, to hear
    partOfSpeech: verb
    usageNote: One verb does for “listen” and “hear.” Listening to someone’s words, *kôtha shona*, also means doing as they say.
    culturalNote: '*shunun* or *ei je, shunun* is how you catch a stranger’s attention, much like “excuse me.”'
    examples:
      - script: গান@gan শুনছি।
        english: I’m listening to music.
      - script: একটু শুনুন, এটা আপনার ব্যাগ?
        english: Excuse me, is this your bag? (polite)
  - id: gan
    script: গান
    romanization: gan
    english: song
    partOfSpeech: noun
    searchTerms: [music]
    usageNote: It is one song or music in general. *gan kôra* and *gan gawa* both mean “to sing.”
    culturalNote: At family gatherings someone is usually coaxed into singing, often a song by Tagore or Nazrul. Guests get asked too, so it pays to have one ready.
    examples:
      - script: গানটা খুব সুন্দর!
        english: The song is beautiful!
      - script: একটা গান@gan করুন না!
        english: Do sing us a song! (polite)
  - id: khela
    script: খেলা
    romanization: khêla
    english: to play, game
    partOfSpeech: verb
    searchTerms: [match, sport]
    usageNote: Use it for sports and games, never for instruments. It is also the noun “game,” so *khêla dêkha* is watching a match.
    culturalNote: When a big cricket or soccer match is on, passersby crowd around the television at a tea stall and ask one another the score.
    examples:
      - id: what_are_you_doing_kids_playing
        script: বাচ্চারা ছাদে খেলছে।
        english: The children are playing on the roof.
      - script: বাবা খেলা দেখছেন।
        english: Dad is watching the game.
  - id: kotha
    script: কথা
    romanization: kôtha
    english: talk, words
    partOfSpeech: noun
    usageNote: '*êkṭa kôtha* is a thing you have to say. After a possessive it can mean “about”: *tomar kôtha bolchhi*, “I’m talking about you.”'
    culturalNote: Before a delicate question or a piece of advice, people clear the way with *êkṭa kôtha boli?*, “may I say something?”
    examples:
      - id: what_are_you_doing_something_to_say
        script: তোমার <সাথে|সঙ্গে> একটা কথা আছে।
        english: I need a word with you. (familiar)
      - script: আপনার কথা ঠিক।
        english: What you say is right. (polite)
exercises:
  - { type: matching, words: [pora_read, lekha, shona, khela, dekha] }
  - { type: listening, word: gan, distractors: [kotha, boi, chhobi] }
  - { type: multipleChoice, word: kotha, optionLanguage: bengali, distractors: [nam, kaj, chhuti] }
  - type: listening
    sentence: what_are_you_doing_kids_playing
    words: [khela]
    distractors:
      - script: বাচ্চারা ছাদে পড়ছে।
        english: The children are studying on the roof.
      - script: বাচ্চারা ঘরে খেলছে।
        english: The children are playing indoors.
      - script: বাচ্চারা ছাদে যাচ্ছে।
        english: The children are going up to the roof.
  - type: multipleChoice
    sentence: what_are_you_doing_something_to_say
    words: [kotha]
    distractors:
      - script: তোমার জন্য একটা বই আছে।
        english: I have a book for you. (familiar)
      - script: তোমার কথা ঠিক।
        english: What you say is right. (familiar)
      - script: তোমার গান@gan শুনতে চাই।
        english: I want to hear you sing. (familiar)
  - type: fillBlank
    sentence:
      script: আপনি কী পড়ছেন?
      english: What are you reading? (polite)
    words: [pora_read]
    gap: পড়ছেন
    distractors: [পড়ছি, পড়ছ, পড়ছে]
  - type: fillBlank
    sentence:
      script: তুলি@name বাংলায় নাম লিখছে।
      english: Tuli is writing her name in Bengali.
    words: [lekha]
    gap: লিখছে
    distractors: [লিখছি, লিখছ, লিখবে]
  - type: sentenceBuilding
    sentence:
      script: আমরা রবীন্দ্রনাথের গান@gan শুনছি।
      english: We’re listening to Rabindranath’s songs.
    words: [shona, gan]
    placedTileCount: 1
    spareTiles: [শুনছেন, লিখছি]
  - type: sentenceBuilding
    sentence: what_are_you_doing_learning_to_write
    words: [lekha]
    placedTileCount: 1
    spareTiles: [পড়তে, শিখছে]
  - type: dialogue
    setting: Mita finds you wearing headphones
    turns:
      - speaker: mita
        script: কী করছ, স্যাম? পড়ছ?
        english: What are you doing, Sam? Studying?
      - intent: Say no, you are listening to music
        word: shona
        script: না, গান@gan শুনছি।
        english: No, I’m listening to music.
        distractors:
          - script: না, গান@gan লিখছি।
            english: No, I’m writing a song.
          - script: না, খেলা দেখছি।
            english: No, I’m watching the game.
      - speaker: mita
        script: এটা তো আমার গান@gan! কথাগুলো বুঝতে পারছ?
        english: But that’s me singing! Can you understand the words?
      - intent: Say you understand a little and praise the song
        word: gan
        script: একটু বুঝতে পারছি। গানটা খুব সুন্দর!
        english: I understand a little. The song is beautiful!
        distractors:
          - script: সব বুঝতে পারছি। গানটা খুব ছোট!
            english: I understand it all. The song is very short!
      - speaker: mita
        script: তাহলে রোজ শোনো। কাল থেকে@theke তুমিও গান@gan শিখবে!
        english: Then listen every day. Starting tomorrow, you’re learning to sing too!
