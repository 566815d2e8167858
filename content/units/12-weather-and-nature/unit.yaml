id: 12
title: Weather and nature
shortTitle: Weather
bengaliTitle: { script: আবহাওয়া, romanization: abohawa }
description: Talk about rain, heat, the seasons and the countryside.
icon: rainy
isFree: false
lessons:
  - hows_the_weather
  - caught_in_the_rain
  - talk_about_seasons
  - down_by_the_river
  - spot_the_animals
words:
  - id: shorot
    script: শরৎ
    romanization: shôrot
    english: early autumn
    partOfSpeech: noun
    searchTerms: [fall]
    usageNote: 'Endings turn the final letter into an ordinary t: *shôroter akash*, “the autumn sky.” People also say *shôrotkal*.'
    culturalNote: From mid-August to mid-October, the sky turns blue and white *kash* grass flowers along the rivers. To many, that sight means that Durga Puja is near.
    examples:
      - script: শরতের আকাশ খুব নীল।
        english: The early autumn sky is very blue.
      - script: বর্ষার পরে@pore আসে শরৎ।
        english: After the monsoon comes early autumn.
  - id: hemonto
    script: হেমন্ত
    romanization: hemonto
    english: late autumn
    partOfSpeech: noun
    searchTerms: [fall]
    usageNote: It turns up in poems and schoolbooks more than in small talk, where people just say that winter is coming.
    culturalNote: Running from mid-October to mid-December, this is the season of the main rice harvest and of *nôbanno*, the festival of new rice.
    examples:
      - script: হেমন্তে রাতে একটু ঠান্ডা পড়ে@pôṛe।
        english: In late autumn the nights get a little cold.
      - script: হেমন্ত শেষ, শীত আসছে।
        english: Late autumn is over, and winter is coming.
  - id: shurjo
    script: সূর্য
    romanization: shurjo
    english: sun
    partOfSpeech: noun
    synonyms: [rod]
    usageNote: It rises with *oṭha* and sets with *ḍoba*, “to sink.” For sunshine on your skin, use *rod*.
    culturalNote: The red disk on Bangladesh’s flag is the sun rising over Bengal. When a late sleeper is up early, people ask which side the sun rose on today.
    examples:
      - script: কাল সূর্য কখন উঠবে?
        english: When will the sun rise tomorrow?
      - script: সূর্যটা একদম লাল হয়ে গেছে।
        english: The sun has turned completely red.
  - id: chad
    script: চাঁদ
    romanization: chãd
    english: moon
    partOfSpeech: noun
    usageNote: Keep the vowel nasal and the ch unaspirated, or it will sound like *chhad*, “roof.”
    culturalNote: Children call the moon *chãd mama*, Uncle Moon. The date of Eid depends on sighting the new crescent, so families watch for it from their roofs.
    examples:
      - script: আকাশে চাঁদ উঠেছে।
        english: The moon has risen.
      - script: চাঁদের আলোয় নদীটা খুব সুন্দর।
        english: The river is beautiful in the moonlight.
  - id: mosha
    script: মশা
    romanization: môsha
    english: mosquito
    partOfSpeech: noun
    usageNote: Say *khub môsha* for “lots of mosquitoes.” The net that keeps them out is a *môshari*.
    culturalNote: Windows are shut at dusk and nets go up at bedtime. The mosquitoes that carry dengue bite by day, so use repellent then too, especially in the monsoon.
    examples:
      - script: এই ঘরে খুব মশা।
        english: There are a lot of mosquitoes in this room.
      - script: মশার জন্য <ঘুমাতে|ঘুমোতে> পারিনি।
        english: I couldn’t sleep because of the mosquitoes.
  - id: hati
    script: হাতি
    romanization: hati
    english: elephant
    partOfSpeech: noun
    usageNote: The t is the soft one of *hat*, “hand.” With a nasal vowel and a curled tongue, *hãṭi* means “I walk.”
    culturalNote: Wild elephants live in the forests of northern West Bengal and in the hills of southeastern Bangladesh. Anything costly to maintain is compared to keeping one.
    examples:
      - script: তুলি@name হাতি দেখতে চায়।
        english: Tuli wants to see an elephant.
      - script: হাতির কান খুব বড়।
        english: An elephant’s ears are very big.
  - id: chhagol
    script: ছাগল
    romanization: chhagol
    english: goat
    partOfSpeech: noun
    usageNote: This is the living animal. On a menu, goat meat is *khashir mangsho*, which English speakers in Bengal call mutton.
    culturalNote: Calling someone a goat means that they are being a fool. A rhyming saying asks what a madman won’t say and what a goat won’t eat.
    examples:
      - script: ছাগলটা সব ফুল খেয়ে নিয়েছে।
        english: The goat has eaten all the flowers.
      - script: ওদের পাঁচটা ছাগল আছে।
        english: They have five goats.
  - id: shap
    script: সাপ
    romanization: shap
    english: snake
    partOfSpeech: noun
    usageNote: 'Shout it twice as a warning: *shap, shap!* A snakebite is *shaper kamoṛ*.'
    culturalNote: Monsoon floods drive snakes onto dry ground, so villagers carry a light after dark. Many Hindu households honor the snake goddess Manasa in that season.
    examples:
      - script: পুকুরে একটা সাপ দেখেছি।
        english: I saw a snake in the pond.
      - script: আমি সাপ খুব ভয় পাই।
        english: I’m very afraid of snakes.
  - id: krishnochura
    script: কৃষ্ণচূড়া
    romanization: krishnochuṛa
    english: flame tree
    partOfSpeech: noun
    usageNote: The name serves for both tree and blossom. Add *gachh* or *ful* to be exact.
    culturalNote: Its name means “Krishna’s crest.” In April and May it turns whole avenues of Dhaka and Kolkata scarlet.
    examples:
      - script: আমাদের রাস্তায় একটা কৃষ্ণচূড়া গাছ আছে।
        english: There’s a flame tree on our street.
      - script: কৃষ্ণচূড়া ফুল কী লাল!
        english: How red the flame tree’s flowers are!
