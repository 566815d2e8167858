# The conjuncts are the 30 commonest in OpenSubtitles 2018 (hermitdave/FrequencyWords) that occur in
# a course word, in dictionary order.
- id: o_inherent
  group: vowel
  glyph: অ
  sound: ô
  hint: As in “law,” but short. It often becomes *o* when *i* or *u* comes next, as in *otithi*.
  word: onek
- id: a
  group: vowel
  glyph: আ
  sound: a
  hint: As in “father.” It is the first vowel with one more upright stroke.
  word: ami
- id: short_i
  group: vowel
  glyph: ই
  sound: i
  hint: As in “ski.” After another vowel it is a quick glide, as in *bhai*.
  word: ini
- id: long_i
  group: vowel
  glyph: ঈ
  sound: i
  hint: Called “long i,” but it sounds just like the short one. Few everyday words start with it.
  word: id
- id: short_u
  group: vowel
  glyph: উ
  sound: u
  hint: As in “rule,” with rounded lips. It never sounds as in “cup” or “cute.”
  word: uni
- id: long_u
  group: vowel
  glyph: ঊ
  sound: u
  hint: Called “long u,” though it sounds the same as the short one. An extra curve on the left tells them apart.
  word: usha
- id: ri
  group: vowel
  glyph: ঋ
  sound: ri
  hint: A tapped r followed by *i*. It counts as a vowel because it was one in Sanskrit.
  word: ritu
- id: e
  group: vowel
  glyph: এ
  sound: e
  hint: Between “bed” and “bay.” In some words it is *ê* as in “cat,” such as *êk*, one.
  word: eta
- id: oi
  group: vowel
  glyph: ঐ
  sound: oi
  hint: Glide from *o* to *i* in one syllable, much as in “boy.”
  word: oitijjho
- id: o
  group: vowel
  glyph: ও
  sound: o
  hint: As in “go,” but hold your lips still so it doesn’t slide into a w.
  word: ota
- id: ou
  group: vowel
  glyph: ঔ
  sound: ou
  hint: Glide from *o* to *u*, as in “owe.” It is never the sound in “out.”
  word: oushodh
- id: ka
  group: consonant
  glyph: ক
  sound: kô
  hint: Like the k in “skin,” with no puff of air.
  word: kal
- id: kha
  group: consonant
  glyph: খ
  sound: khô
  hint: A k with a strong puff of air, as in “backhand.”
  word: khub
- id: ga
  group: consonant
  glyph: গ
  sound: gô
  hint: Always hard, as in “go,” and never as in “gem.”
  word: gorom
- id: gha
  group: consonant
  glyph: ঘ
  sound: ghô
  hint: A g released with a breath, like “doghouse” said quickly.
  word: ghor
- id: nga
  group: consonant
  glyph: ঙ
  sound: ngô
  hint: The ng of “singer.” You will meet it only inside or at the end of a word.
  word: angul
- id: ca
  group: consonant
  glyph: চ
  sound: chô
  hint: A light ch, as in “itchy,” with no puff of air.
  word: cha
- id: cha
  group: consonant
  glyph: ছ
  sound: chhô
  hint: A ch with a strong puff of air, as in “beach house.”
  word: chhele
- id: ja
  group: consonant
  glyph: জ
  sound: jô
  hint: As in “jam.” In borrowed words many speakers, especially in Bangladesh, say a z.
  word: ji
- id: jha
  group: consonant
  glyph: ঝ
  sound: jhô
  hint: A j released with a breath, like the middle of “hedgehog.”
  word: jhal
- id: nya
  group: consonant
  glyph: ঞ
  sound: nô
  hint: Nearly always joined to another letter. Before *ch* or *j* it is simply an n, as in “punch.”
  word: ponchash
- id: retroflex_ta
  group: consonant
  glyph: ট
  sound: ṭô
  hint: Like the t in “stop,” with your tongue tip a little further back. English loans use this t.
  word: taka
- id: retroflex_tha
  group: consonant
  glyph: ঠ
  sound: ṭhô
  hint: A *ṭ* with a puff of air, as in “anthill.”
  word: thik
- id: retroflex_da
  group: consonant
  glyph: ড
  sound: ḍô
  hint: Close to the d in “dog,” with your tongue tip just behind the gum ridge.
  word: dal
- id: retroflex_dha
  group: consonant
  glyph: ঢ
  sound: ḍhô
  hint: A *ḍ* released with a breath, as in “redhead.” It is the first sound of Dhaka.
  word: dhol
- id: retroflex_na
  group: consonant
  glyph: ণ
  sound: nô
  hint: An ordinary n today. Spelling keeps it in words from Sanskrit, often after an r.
  word: darun
- id: ta
  group: consonant
  glyph: ত
  sound: tô
  hint: A soft t with your tongue against your upper teeth, as in Spanish. Add no puff of air.
  word: tumi
- id: tha
  group: consonant
  glyph: থ
  sound: thô
  hint: A soft *t* on the teeth, with a puff of air. It is never the th of “thin.”
  word: thaka
- id: da
  group: consonant
  glyph: দ
  sound: dô
  hint: A soft d with your tongue against your upper teeth, as in “width.”
  word: desh
- id: dha
  group: consonant
  glyph: ধ
  sound: dhô
  hint: A soft *d* on the teeth, released with a breath. Keep your voice on throughout.
  word: dhonnobad
- id: na
  group: consonant
  glyph: ন
  sound: nô
  hint: As in “name.” This is the everyday letter for n.
  word: nam
- id: pa
  group: consonant
  glyph: প
  sound: pô
  hint: Like the p in “spin,” with no puff of air.
  word: poribar
- id: pha
  group: consonant
  glyph: ফ
  sound: fô
  hint: Most people say an f. In careful speech, especially in West Bengal, it is a p with a puff of air.
  word: ful
- id: ba
  group: consonant
  glyph: ব
  sound: bô
  hint: As in “bat.” Joined under another consonant, it is usually silent, and inside a word it doubles that consonant.
  word: baba
- id: bha
  group: consonant
  glyph: ভ
  sound: bhô
  hint: A b released with a breath, as in “clubhouse.” It also stands for the v of English loans.
  word: bhalo
- id: ma
  group: consonant
  glyph: ম
  sound: mô
  hint: As in “mother,” and just as in English wherever it stands alone.
  word: ma
- id: antastha_ja
  group: consonant
  glyph: য
  sound: jô
  hint: A second letter for the j of “jam.” It starts many common words, such as *jawa* and *jodi*.
  word: jawa
- id: ra
  group: consonant
  glyph: র
  sound: rô
  hint: One quick tap of the tongue, sounded even at the end of a word. Only the dot separates it from *b*.
  word: rat
- id: la
  group: consonant
  glyph: ল
  sound: lô
  hint: Always light, as in “leaf,” and never heavy as in “full.”
  word: lal
- id: palatal_sha
  group: consonant
  glyph: শ
  sound: shô
  hint: As in “ship.” Joined to a following r or l, it becomes an s, as in *bisram*.
  word: shudhu
- id: retroflex_sha
  group: consonant
  glyph: ষ
  sound: shô
  hint: A second letter for the sh of “ship,” mostly in words from Sanskrit.
  word: sholo
- id: dental_sa
  group: consonant
  glyph: স
  sound: shô
  hint: Usually sh, like the two letters before it. It is s in many loans and in clusters such as the one in *aste*.
  word: shob
- id: ha
  group: consonant
  glyph: হ
  sound: hô
  hint: As in “ahead,” with a little voice in the breath.
  word: hat
- id: flap_ra
  group: consonant
  glyph: ড়
  sound: ṛô
  hint: Curl your tongue back and flick it forward; many speakers just say r. It never starts a word.
  word: bari
- id: flap_rha
  group: consonant
  glyph: ঢ়
  sound: ṛhô
  hint: A rare letter, in theory *ṛ* with a breath. In ordinary speech it is a plain *ṛ*.
  word: ashar
- id: ya
  group: consonant
  glyph: য়
  sound: yô
  hint: A light y or w glide between vowels. Ending a word, it is a quick *e*, as in *kothay*.
  word: meye
- id: khanda_ta
  group: consonant
  glyph: ৎ
  sound: ôt
  hint: A soft *t* that never carries a vowel of its own. You hear it here after *ô*.
  word: hothat
- id: anusvara
  group: consonant
  glyph: ◌ং
  sound: ông
  hint: Adds the ng of “sing” to a syllable. You hear it here after *ô*.
  word: bangla
- id: visarga
  group: consonant
  glyph: ◌ঃ
  sound: ôh
  hint: At the end of a word it is a short breath, heard here after *ô*. Inside a word it doubles the next consonant.
  word: dukkhito
- id: candrabindu
  group: consonant
  glyph: ◌ঁ
  sound: ỗ
  hint: This “moon dot” sends the vowel under it through your nose, as in the French “bon.” We write it with a tilde.
  word: pach
- id: sign_a
  group: vowelSign
  glyph: কা
  sound: ka
  hint: An upright stroke after the consonant gives *a*, as in “father.”
  word: kal
- id: sign_short_i
  group: vowelSign
  glyph: কি
  sound: ki
  hint: Written before the consonant but said after it, as in “ski.”
  word: ki_question
- id: sign_long_i
  group: vowelSign
  glyph: কী
  sound: ki
  hint: The “long i” stands after the consonant. It sounds the same as the short one.
  word: ki_what
- id: sign_short_u
  group: vowelSign
  glyph: কু
  sound: ku
  hint: A small loop below gives *u*, as in “rule.” Some typefaces merge it into *g*, *r*, *sh* and *h*.
  word: kukur
- id: sign_long_u
  group: vowelSign
  glyph: কূ
  sound: ku
  hint: The “long u” also hangs below the consonant. Only the spelling differs from the short one.
  word: dur
- id: sign_ri
  group: vowelSign
  glyph: কৃ
  sound: kri
  hint: A small hook below adds *ri*, much as in “cricket.”
  word: brishti
- id: sign_e
  group: vowelSign
  glyph: কে
  sound: ke
  hint: Written before the consonant but said after it. It is usually *e*, and sometimes *ê*, as in *kêmon*.
  word: ke
- id: sign_oi
  group: vowelSign
  glyph: কৈ
  sound: koi
  hint: The *e* sign with a plume on top, also written first. It sounds much like “coy.”
  word: toiri
- id: sign_o
  group: vowelSign
  glyph: কো
  sound: ko
  hint: The *e* and *a* signs on either side of the consonant together make one *o*.
  word: kothay
- id: sign_ou
  group: vowelSign
  glyph: কৌ
  sound: kou
  hint: The *o* sign with a plume on its right half. Glide from *o* to *u*, as in “coat.”
  word: nouka
- id: kta
  group: conjunct
  glyph: ক্ত
  sound: ktô
  hint: '*k* + soft *t*, as in “doctor.” In many typefaces the *k* shrinks to a hook on the right.'
  word: daktar
- id: kra
  group: conjunct
  glyph: ক্র
  sound: krô
  hint: '*k* + *r*, as in “cross.” Its traditional shape looks little like either, so learn it whole.'
  word: kriket
- id: ksha
  group: conjunct
  glyph: ক্ষ
  sound: kkhô
  hint: Written *k* + *sh*, but said *kkh*. At the start of a word it is just *kh*.
  word: porikkha
- id: gra
  group: conjunct
  glyph: গ্র
  sound: grô
  hint: '*g* + *r*, as in “grow.” The wave underneath is how *r* joins most consonants.'
  word: gram
- id: ngga
  group: conjunct
  glyph: ঙ্গ
  sound: nggô
  hint: '*ng* + *g*, with the g sounded, as in “finger.”'
  word: monggolbar
- id: ccha
  group: conjunct
  glyph: চ্ছ
  sound: cchhô
  hint: '*ch* + *chh*: hold the ch, then release it with a puff. It appears in verbs such as *jacchhi*, “I’m going.”'
  word: acchha
- id: tya
  group: conjunct
  glyph: ত্য
  sound: ttô
  hint: '*t* + the wavy *y* stroke. The stroke is silent, and inside a word it doubles the *t*.'
  word: shotti
- id: tra
  group: conjunct
  glyph: ত্র
  sound: trô
  hint: Soft *t* + *r*, on the teeth and never like the start of “tree.” It resembles the vowel *e* with a line on top.
  word: chhatro
- id: ddha
  group: conjunct
  glyph: দ্ধ
  sound: ddhô
  hint: '*d* + *dh*: hold a soft *d*, then release it with a breath.'
  word: juddho
- id: dhya
  group: conjunct
  glyph: ধ্য
  sound: ddhô
  hint: '*dh* + the *y* stroke, which inside a word lengthens it to *ddh*. No y is heard.'
  word: moddhe
- id: n_retroflex_ta
  group: conjunct
  glyph: ন্ট
  sound: nṭô
  hint: '*n* + hard *ṭ*, as in “winter.” You will see it mostly in English loans.'
  word: intarnet
- id: n_retroflex_da
  group: conjunct
  glyph: ন্ড
  sound: nḍô
  hint: '*n* + hard *ḍ*, as in “under,” with your tongue behind the gum ridge.'
  word: thanda
- id: nta
  group: conjunct
  glyph: ন্ত
  sound: ntô
  hint: '*n* stacked on a soft *t*. Keep your tongue against your teeth for both.'
  word: kintu
- id: nda
  group: conjunct
  glyph: ন্দ
  sound: ndô
  hint: '*n* + soft *d*, side by side. Say “window” with your tongue on your teeth.'
  word: shundor
- id: ndha
  group: conjunct
  glyph: ন্ধ
  sound: ndhô
  hint: '*n* + *dh*, ending in a breath. The *dh* often shows only as a hook on the right.'
  word: bondhu
- id: nya_conjunct
  group: conjunct
  glyph: ন্য
  sound: nnô
  hint: '*n* + the *y* stroke. Inside a word it is a long n, as in “unnamed.”'
  word: dhonnobad
- id: pra
  group: conjunct
  glyph: প্র
  sound: prô
  hint: '*p* + a tapped *r*. At the start of a word it is usually said *pro*.'
  word: proshno
- id: bya
  group: conjunct
  glyph: ব্য
  sound: bê
  hint: '*b* + the *y* stroke. Starting a word it is usually *bê*, as in “bat,” and inside one it is *bb*.'
  word: besto
- id: mpa
  group: conjunct
  glyph: ম্প
  sound: mpô
  hint: '*m* + *p*, as in “camper,” with no puff of air after the p.'
  word: kompiutar
- id: rka
  group: conjunct
  glyph: র্ক
  sound: rkô
  hint: The slash on top is an *r*. Say it before the *k* that it sits on.
  word: torko
- id: rta
  group: conjunct
  glyph: র্ত
  sound: rtô
  hint: An *r* slash over a soft *t*. Tap the r first, then touch your teeth.
  word: kartik
- id: shba
  group: conjunct
  glyph: শ্ব
  sound: shô
  hint: '*sh* with a silent *b* below. Inside a word the *sh* is doubled, as in *bishshash*.'
  word: shoshur
- id: shya
  group: conjunct
  glyph: শ্য
  sound: shshô
  hint: '*sh* + the *y* stroke. Inside a word it is a long sh, as in “fish shop.”'
  word: oboshshoi
- id: sh_retroflex_ta
  group: conjunct
  glyph: ষ্ট
  sound: shṭô
  hint: '*sh* + hard *ṭ*, like the end of “washed.”'
  word: mishti
- id: s_retroflex_ta
  group: conjunct
  glyph: স্ট
  sound: sṭô
  hint: '*s* + hard *ṭ*, as in “station.” It spells the st of English loans.'
  word: steshon
- id: sta
  group: conjunct
  glyph: স্ত
  sound: stô
  hint: '*s* + soft *t*. The first letter is a true s here, not its usual sh.'
  word: aste
- id: stha
  group: conjunct
  glyph: স্থ
  sound: sthô
  hint: '*s* + *th*, a soft t with a puff of air. The lower part can look like the letter *h*.'
  word: shustho
- id: sba
  group: conjunct
  glyph: স্ব
  sound: shô
  hint: Written *s* + *b*, but said as a plain sh, doubled inside a word. English spells it sw, as in “swami.”
  word: shami
- id: sya
  group: conjunct
  glyph: স্য
  sound: shshô
  hint: Inside a word, the *y* stroke makes a long sh. With the *a* sign it spells *sê* in English loans, such as *sêr*, “sir.”
  word: shomoshsha
- id: hya
  group: conjunct
  glyph: হ্য
  sound: jjhô
  hint: Inside a word, *h* + the *y* stroke is said *jjh*. At the start, with the *a* sign, it is *hê*, as in *hễ*, “yes.”
  word: oitijjho
- id: digit_0
  group: digit
  glyph: ০
  sound: shunno
  hint: Zero is a small circle, much like ours.
  word: shunno
- id: digit_1
  group: digit
  glyph: ১
  sound: êk
  hint: One is a single curling stroke. Don’t confuse it with nine, which has an extra curl at the lower left.
  word: ek
- id: digit_2
  group: digit
  glyph: ২
  sound: dui
  hint: Two looks much like a handwritten 2.
  word: dui
- id: digit_3
  group: digit
  glyph: ৩
  sound: tin
  hint: Three looks like the letter for soft *t* without its top line, and *tin* starts with that sound.
  word: tin
- id: digit_4
  group: digit
  glyph: ৪
  sound: char
  hint: It looks like an 8, but it is four. Check twice on price tags.
  word: char
- id: digit_5
  group: digit
  glyph: ৫
  sound: pãch
  hint: Five is a rounded shape with a notch on its right. Say its vowel through your nose.
  word: pach
- id: digit_6
  group: digit
  glyph: ৬
  sound: chhôy
  hint: Six is an open curve, easy to mix up with three. Start its name with a puff of air.
  word: chhoy
- id: digit_7
  group: digit
  glyph: ৭
  sound: shat
  hint: It looks like a 9, but it is seven. End on a soft *t*, since *shaṭ* is sixty.
  word: shat_seven
- id: digit_8
  group: digit
  glyph: ৮
  sound: aṭ
  hint: Eight looks a little like a lowercase b with an arm to the right. Its name ends in a hard *ṭ*.
  word: at
- id: digit_9
  group: digit
  glyph: ৯
  sound: nôy
  hint: Nine is like the digit one with an extra curl. Its name sounds the same as *nôy*, “is not.”
  word: noy_nine
