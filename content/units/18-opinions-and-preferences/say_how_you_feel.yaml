id: say_how_you_feel
title: Say how you feel
goal: Share your mood and ask about a friend’s.
grammar: []
tip:
  title: Feelings happen to you.
  text: 'Most feelings are nouns that come to their owner, so start with *amar*: *amar rag hocchhe*, “I’m getting angry,” or *amar lôjja lagchhe*, “I feel embarrassed.” Sadness is a “bad mind,” *amar mon kharap*. The adjective *khushi* is different and takes plain *ami*.'
words:
  - id: mon
    script: মন
    romanization: mon
    english: mind, heart
    partOfSpeech: noun
    searchTerms: [mood]
    usageNote: 'It combines with simple words: *mon bhalo* is a good mood, *mon kharap* is sadness, and *mon diye* is “attentively.”'
    culturalNote: Bengali does not split heart from mind here, as the *mon* both thinks and feels. Baul singers address it directly, like a wayward friend.
    examples:
      - id: say_how_you_feel_mon_1
        script: আজ আমার মন খারাপ।
        english: I’m feeling down today.
      - script: মন দিয়ে@dewa শোনো।
        english: Listen carefully.
  - id: khushi
    script: খুশি
    romanization: khushi
    english: happy
    partOfSpeech: adjective
    synonyms: [moja]
    searchTerms: [glad]
    usageNote: 'Use it with *hôwa* for becoming glad, and put the cause first in the *-e* form: *shune khushi holam*, “glad to hear it.”'
    culturalNote: Happiness is shared with sweets. Someone with good news, such as a new job or a baby, is expected to buy them for everyone else.
    examples:
      - id: say_how_you_feel_khushi_1
        script: আপনাকে দেখে@dekhe খুব খুশি হলাম।
        english: I’m very glad to see you (polite).
      - script: শাড়িটা পেয়ে মা খুব খুশি।
        english: Mom is very happy with the sari she got.
  - id: rag
    script: রাগ
    romanization: rag
    english: anger
    partOfSpeech: noun
    searchTerms: [angry]
    usageNote: '*rag kôra* is to be angry or take offense. You are angry “on” someone, so “angry with me” is *amar opore rag*.'
    culturalNote: The hurt sulk kept for those you love has a word of its own, *obhiman*. Unlike plain *rag*, it is an invitation to come and make up.
    examples:
      - script: তুমি কি রাগ করেছ?
        english: Are you (familiar) angry?
      - id: say_how_you_feel_rag_2
        script: আমার খুব রাগ হচ্ছে।
        english: I’m getting really angry.
  - id: koshto
    script: কষ্ট
    romanization: kôshṭo
    english: hardship, hurt
    partOfSpeech: noun
    synonyms: [betha]
    searchTerms: [sad]
    usageNote: 'The verb sets the meaning: *kôshṭo pawa* is to be hurt, *kôshṭo dewa* is to hurt someone, and *kôshṭo kôra* is to take trouble.'
    culturalNote: Where English says “you shouldn’t have,” Bengali asks why you took so much *kôshṭo*. It often stands in for thanks within a family.
    examples:
      - script: ওর কথায় কষ্ট পেয়েছি।
        english: I was hurt by what he said.
      - id: say_how_you_feel_koshto_2
        script: এত কষ্ট করলেন কেন?
        english: Why did you (polite) go to so much trouble?
  - id: lojja
    script: লজ্জা
    romanization: lôjja
    english: shyness, embarrassment
    partOfSpeech: noun
    usageNote: It runs from shyness to shame. Feel it with *laga* or *pawa*, and hold the double *j*.
    culturalNote: A guest who eats little is assumed to be shy, so hosts urge *lôjja korben na*, “don’t be shy,” as they refill the plate.
    examples:
      - script: লজ্জা করবেন না, আরেকটু নিন।
        english: Don’t be shy, take a little more.
      - id: say_how_you_feel_lojja_2
        script: গান@gan গাইতে আমার লজ্জা লাগে।
        english: I feel shy about singing.
  - id: eka
    script: একা
    romanization: êka
    english: alone
    partOfSpeech: adjective
    searchTerms: [lonely]
    usageNote: With *thaka* it is being alone, and with *laga* it is feeling lonely. Doubled, *êka êka* means “all by oneself.”
    culturalNote: Sitting alone is easily read as sadness, and someone will come to keep you company. If you need quiet, say that you would like to rest.
    examples:
      - script: মাঝে মাঝে খুব একা লাগে।
        english: Sometimes I feel very lonely.
      - script: আমি একাই যেতে পারব।
        english: I can go by myself.
exercises:
  - { type: flashcard, word: mon }
  - { type: listening, word: khushi, distractors: [obak, klanto, raji] }
  - { type: matching, words: [rag, koshto, lojja, eka, khushi] }
  - type: multipleChoice
    sentence: say_how_you_feel_mon_1
    words: [mon]
    distractors:
      - script: আজ আমার শরীর খারাপ।
        english: I’m feeling sick today.
      - script: আজ আমার মন ভালো।
        english: I’m in a good mood today.
      - script: আজ ওর মন খারাপ।
        english: She’s feeling down today.
  - type: fillBlank
    sentence: say_how_you_feel_rag_2
    words: [rag]
    gap: আমার
    distractors: [আমি, আমরা, তোমার]
  - { type: multipleChoice, word: lojja, optionLanguage: bengali, distractors: [rag, bhoy, khide] }
  - type: listening
    sentence: say_how_you_feel_koshto_2
    words: [koshto]
    distractors:
      - script: এত রাগ করলেন কেন?
        english: Why did you (polite) get so angry?
      - script: এত দেরি করলেন কেন?
        english: Why were you (polite) so late?
      - script: এত লজ্জা পেলেন কেন?
        english: Why were you (polite) so embarrassed?
  - type: sentenceBuilding
    sentence: say_how_you_feel_khushi_1
    words: [khushi]
    placedTileCount: 1
    spareTiles: [হলেন, দেখব]
  - type: fillBlank
    sentence: say_how_you_feel_lojja_2
    words: [lojja]
    gap: গাইতে
    distractors: [গাই, গাইব, গেয়েছি]
  - type: dialogue
    setting: Salma notices that you have hardly eaten
    turns:
      - speaker: salma
        script: কী হয়েছে? কিছুই তো খাচ্ছ না। রাগ করেছ?
        english: What’s wrong? You’re not eating a thing. Are you upset?
      - intent: Say no, you feel down because you miss home
        word: mon
        script: না, মন খারাপ। বাড়ির কথা মনে পড়ছে।
        english: No, I’m feeling down. I miss home.
        distractors:
          - script: না, পেট খারাপ। বাইরে ফুচকা খেয়েছিলাম।
            english: No, my stomach is upset. I ate fuchka outside.
      - speaker: salma
        script: কষ্ট তো হবেই। কিন্তু তুমি একা নও, আমরা আছি।
        english: Of course it hurts. But you’re not alone, you have us.
      - intent: Say you are very glad to hear that
        word: khushi
        script: কথাটা শুনে খুব খুশি হলাম।
        english: I’m very glad to hear that.
        distractors:
          - script: কথাটা শুনে খুব কষ্ট পেলাম।
            english: I’m very hurt to hear that.
          - script: কথাটা শুনে খুব রাগ হলো।
            english: Hearing that made me very angry.
      - speaker: salma
        script: আগে খাও, তারপর মাকে একটা ফোন করো।
        english: Eat first, and then give your mother a call.
