id: agree_and_disagree
title: Agree and disagree
goal: Disagree without falling out.
grammar: [concession]
tip:
  title: Give a little, then differ.
  text: '*jodio* opens the point that you grant, and *tobu* brings in your own: *jodio dam beshi, tobu kinbo*, “although it costs a lot, I’ll still buy it.” A shorter way is to add *-o* to a *-le* form: *brishṭi holeo jabo*, “I’ll go even if it rains.”'
words:
  - id: ekmot
    script: একমত
    romanization: êkmôt
    english: in agreement
    partOfSpeech: adjective
    synonyms: [raji]
    searchTerms: [agree]
    usageNote: Literally “one opinion.” It needs no verb, and the person you agree with takes *shathe* or *shôngge*.
    culturalNote: It has the ring of a meeting or a debate. Over tea, agreement is more often *ṭhik bolechhen*, “you’ve said it right.”
    examples:
      - id: agree_and_disagree_ekmot_1
        script: আমি আপনার <সাথে|সঙ্গে> একমত।
        english: I agree with you (polite).
      - script: এই ব্যাপারে সবাই একমত নয়@noy_is_not।
        english: Not everyone agrees on this.
  - id: tobe
    script: তবে
    romanization: tôbe
    english: however
    partOfSpeech: conjunction
    synonyms: [kintu]
    usageNote: It adds a reservation and is gentler than *kintu*. After an “if” clause it means “then.”
    culturalNote: Contradicting an elder outright can seem rude. The courteous route is to agree first, pause, and continue with *tôbe*.
    examples:
      - id: agree_and_disagree_tobe_1
        script: খাবার ভালো, তবে একটু ঝাল।
        english: The food is good, though a little spicy.
      - script: আসব, তবে দেরি হবে।
        english: I’ll come, but I’ll be late.
  - id: jodio
    script: যদিও
    romanization: jodio
    english: although
    partOfSpeech: conjunction
    synonyms: [kintu, tobe]
    usageNote: Unlike English “although,” it is usually answered by a second linking word, *tobu*. It can also trail a sentence as an afterthought.
    culturalNote: You will meet it most in careful speech and in writing. In quick conversation people tend to join two plain statements with *kintu*.
    examples:
      - id: agree_and_disagree_jodio_1
        script: যদিও দাম বেশি, তবু কিনব।
        english: Although the price is high, I’ll still buy it.
      - script: ও এসেছে, যদিও শরীর ভালো নেই।
        english: He has come, although he isn’t well.
  - id: tobu
    script: তবু
    romanization: tobu
    english: even so
    partOfSpeech: conjunction
    synonyms: [kintu, tobe, jodio]
    forms:
      - { script: তবুও, romanization: tobuo, english: even so }
    usageNote: It opens the result that you would not expect, with or without *jodio* before it. *tobuo* is a little stronger.
    culturalNote: This is a host’s favorite word. Say that you are full and you will hear *tobu ekṭu nin*, “take a little anyway.”
    examples:
      - script: খুব ক্লান্ত, তবু ঘুম আসছে না।
        english: I’m very tired, yet I can’t sleep.
      - script: জানি খেয়ে এসেছেন, তবু একটু নিন।
        english: I know you’ve (polite) eaten, but take a little anyway.
  - id: alada
    script: আলাদা
    romanization: alada
    english: separate, distinct
    partOfSpeech: adjective
    synonyms: [onno, arek]
    searchTerms: [different]
    usageNote: It means both “different” and “apart.” *alada kore* is “separately,” useful when ordering or packing.
    culturalNote: When married brothers in a joint household become *alada*, they have started separate kitchens, sometimes under the same roof.
    examples:
      - script: আমার মত একটু আলাদা।
        english: My opinion is a little different.
      - script: ঝালটা আলাদা করে@kore দিন@dewa।
        english: Please serve the chili on the side.
  - id: eki
    script: একই
    romanization: eki
    english: the same
    partOfSpeech: adjective
    usageNote: 'It goes before the noun: *eki jinish*, “the same thing.” *eki rôkom* means “alike.”'
    culturalNote: Finding that you come from the same district or went to the same school is a quick way for two strangers to become friendly.
    examples:
      - id: agree_and_disagree_eki_1
        script: আমরা একই স্কুলে পড়তাম।
        english: We went to the same school.
      - script: দুটোর দাম একই।
        english: The two cost the same.
  - id: torko
    script: তর্ক
    romanization: tôrko
    english: argument, debate
    partOfSpeech: noun
    usageNote: '*tôrko kôra* is to argue a point, which can be perfectly friendly. A quarrel with hurt feelings is *jhôgṛa*.'
    culturalNote: A good argument is half the pleasure of an *aḍḍa*, and raised voices rarely mean anger. Arguing back at parents, though, is frowned on.
    examples:
      - id: agree_and_disagree_torko_1
        script: আমি তর্ক করতে চাই না।
        english: I don’t want to argue.
      - script: চায়ের দোকানে খুব তর্ক হচ্ছে।
        english: There’s a big argument going on at the tea shop.
exercises:
  - { type: flashcard, word: ekmot }
  - { type: matching, words: [tobe, alada, eki, torko, ekmot] }
  - { type: multipleChoice, word: jodio, optionLanguage: bengali, distractors: [jodi, jokhon, karon] }
  - { type: listening, word: torko, distractors: [tarikh, golpo, ghotona] }
  - type: multipleChoice
    sentence: agree_and_disagree_tobe_1
    words: [tobe]
    distractors:
      - script: খাবার ভালো, তাই এত ভিড়।
        english: The food is good, that’s why it’s so crowded.
      - script: খাবার ভালো, তবে একটু দামি।
        english: The food is good, though a little expensive.
      - script: খাবার ঠান্ডা, আর খুব ঝাল।
        english: The food is cold and very spicy.
  - type: fillBlank
    sentence: agree_and_disagree_jodio_1
    words: [jodio, tobu]
    gap: তবু
    distractors: [নইলে, কারণ, নাকি]
  - type: listening
    sentence: agree_and_disagree_eki_1
    words: [eki]
    distractors:
      - script: আমরা আলাদা স্কুলে পড়তাম।
        english: We went to different schools.
      - script: আমরা একই অফিসে কাজ করি।
        english: We work in the same office.
      - script: আমরা একই গ্রামে থাকতাম।
        english: We used to live in the same village.
  - type: sentenceBuilding
    sentence: agree_and_disagree_torko_1
    words: [torko]
    placedTileCount: 1
    spareTiles: [চান, চায়]
  - type: fillBlank
    sentence: agree_and_disagree_ekmot_1
    words: [ekmot]
    gap: আপনার
    distractors: [আপনি, আপনাকে, তোমার]
  - type: dialogue
    setting: Bimal defends his favorite sport
    turns:
      - speaker: bimal
        script: ফুটবলের চেয়ে@cheye ভালো খেলা@glossary আর নেই। ঠিক বলেছি?
        english: There’s no better game than soccer. Am I right?
      - intent: Grant that it is a good game, but say your view differs
        word: alada
        script: খেলাটা ভালো, তবে আমার মত একটু আলাদা।
        english: It’s a good game, but my opinion is a little different.
        distractors:
          - script: খেলাটা ভালো, আমি আপনার <সাথে|সঙ্গে> একমত।
            english: It’s a good game, I agree with you (polite).
      - speaker: bimal
        script: ক্রিকেটের কথা@kotha বলছ? একটা খেলা@glossary পাঁচ দিন@din ধরে@dhore চলে@chôle!
        english: You mean cricket? One match goes on for five days!
      - intent: Say you like it even though it takes time
        word: tobu
        script: যদিও সময় লাগে, তবু আমার ভালো লাগে।
        english: Although it takes time, I still like it.
        distractors:
          - script: অনেক সময় লাগে, তাই আমার ভালো লাগে না।
            english: It takes a long time, so I don’t like it.
      - speaker: bimal
        script: আমি একমত নই, তবে তুমি তর্কটা ভালোই করো। আরেক কাপ চা খাও!
        english: I don’t agree, but you do argue well. Have another cup of tea!
