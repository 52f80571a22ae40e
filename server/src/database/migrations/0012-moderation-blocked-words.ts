// Words are separated by commas and line breaks. One spelling covers its width, kana and spacing variants.

const THREATS = `
死ね, しね, 氏ね, 市ね, タヒね, 死んで, 死んじゃえ, 死んじまえ, 死んだほうが, 死んだ方が, 死にやがれ, 死になさい, 死ぬべき
しねよ, しねばいい, しねや, しんでくれ, しんでしまえ, しんでほしい, しんでください, しんじゃえ, しんじまえ, しんだほうが, 逝け, 逝ってよし
はやくしね, 早くしね, すぐしね, もうしね, あんたしね, あいつしね, こいつしね, ぜんいんしね, くんしね, ちゃんしね, いいからしね, さっさとしね
殺す, 殺すぞ, 殺して, 殺したい, 殺したる, 殺しに行, 殺しにい, 殺され, 殺せ, 殺害, 皆殺し, 半殺し, ぶっ殺, ぶち殺, 刺し殺, 殴り殺, 呪い殺
ころす, ころすぞ, ころしてやる, ころしたい, ころしにいく, ぶっころ, ぶちころ, みなごろし, くたばれ, くたばっちまえ
自殺, じさつ, 自害しろ, 首吊, 首つれ, 首を吊, 飛び降りろ, とびおりろ, リスカ, 生きる価値, 生きてる価値, 生きている価値, 生まれてこなければ
刺すぞ, 刺してやる, 殴るぞ, なぐるぞ, 殴ってやる, 殴りたい, ぶん殴, ぶんなぐ, 蹴るぞ, しばくぞ, どつくぞ, ぶっ飛ばすぞ, ぶっとばすぞ
ボコボコにし, ボコボコにす, ボコる, ボコす, 潰すぞ, つぶすぞ, 潰してやる, つぶしてやる, ぶっ潰, ぶっつぶ, 壊してやる, 壊すぞ, こわしてやる
燃やすぞ, 燃やしてやる, 火をつけてやる, 放火, 爆破, 爆弾を仕掛, 爆弾仕掛, 爆弾しかけ, 襲ってやる, 呪ってやる, 呪われろ
地獄に落ちろ, 地獄へ落ちろ, 地獄に堕ちろ, 夜道に気をつけろ, 夜道に気を付けろ, 痛い目にあ, 痛い目に遭, ただじゃおかない, ただで済むと思うな
晒すぞ, さらすぞ, 晒してやる, さらしてやる, 住所特定, 住所を特定, 特定してやる, 特定したから, いじめてやる, いじめようぜ, 無視しようぜ, ハブろう
`;

const INSULTS = `
バカ, バーカ, バ力, 馬鹿, 莫迦, ばかやろ, ばかじゃね, ばかじゃない, ばかじゃん, ばかだろ, ばかども, ばかたれ, ばっかじゃないの
アホ, 阿呆, あほう, どあほ, あほか, あほども, あほくさ, あほんだら, あほだろ, ボケ, マヌケ, 間抜け, ノロマ, 能無し, 能なし, 無能, 低能, 低脳
カス, かすども, クズ, 屑, くずども, ゴミ, ごみども, ごみみたい, ごみ以下, クソ, 糞, くそったれ, くそくらえ, くそがき, くそやろう, くそみたい, くそつまら
ザコ, 雑魚, ざこども, 負け犬, まけいぬ, 底辺, 役立たず, やくたたず, 足手まとい, 恥さらし, 恥晒し, 恥を知れ, 恥知らず, 学校の恥, 県の恥, 老害, 害悪, 害虫
キモ, きもい, きもすぎ, きもかった, きもっ, きめえ, きんもっ, 気持ち悪い, 気持ち悪す, 気持ちわるい, きもちわる, きもち悪, 気色悪, きしょ, きしょい, グロ, グロい
ウザ, うざい, うざすぎ, うざっ, うざかった, うぜえ, うぜ, うっざ, 目障り, めざわり, 耳障り, むかつく, 虫唾, 反吐, 吐き気がする, 耳が腐, 耳腐, 耳がくさ
ブス, ぶすども, ぶすばっか, ぶすばかり, ブサイク, 不細工, デブ, でぶども, ハゲ, 禿げ, ババア, ジジイ, 豚野郎, ブタ野郎, 豚みたい, ブタみたい, ゴキブリ, うんこ, うんち
ダサい, ださすぎ, だっさ, だせえ, しょぼい, しょぼすぎ, 頭おかしい, 頭がおかしい, あたまおかしい, あたおか, 頭悪い, 頭が悪い, 頭わるい, あたまわるい
へたくそ, 下手くそ, 下手糞, へったくそ, へたっくそ, 下手っくそ, ど下手, どへた, 下手すぎ, 下手過ぎ, へたすぎ, 才能ない, 才能無い, 才能なし, 才能ゼロ, さいのうない, センスない, センスゼロ
価値ない, 価値なし, 価値無, 価値がない, 価値もない, 聞くに堪えない, 聴くに堪えない, 聞くに耐えない, 聴くに耐えない, 時間の無駄, 金返せ
ただの騒音, ただの雑音, 騒音レベル, 騒音でしかない, 雑音でしかない, 最低の演奏, 最低な, 最低だ, 最悪の演奏, 最悪な演奏, 演奏最悪, ひどい演奏, 酷い演奏
消えろ, きえろ, 消えてくれ, 消えてほしい, 消えて欲しい, 消えてください, 消えてしまえ, 消えちゃえ, 消えればいい, きえてくれ, きえればいい, 消え失せ, きえうせ, 失せろ, うせろ
黙れ, だまれ, 黙ってろ, 引っ込め, ひっこめ, 引っ込んでろ, 出ていけ, 出て行け, 帰れ, 来るな, 来んな, こっちくんな, 学校くんな, もうくんな, 二度と吹くな, 二度と出るな, 二度と出てくるな, 二度と演奏するな
やめちまえ, 辞めちまえ, やめてしまえ, 辞めてしまえ, 辞めろ, やめろ, 辞めればいいのに, やめればいいのに, 退部しろ, 退学しろ, 解散しろ, 廃部にしろ, 廃部になれ, 廃部しろ, 潰れろ, つぶれろ
いなくなれ, さえいなければ, なんかいらない奴, お前なんかいらない, お前いらない, お前はいらない, お前のせい, おまえのせい, 生きてて恥ずかし
いないほうがまし, いない方がまし, 調子に乗るな, 調子乗るな, 調子乗んな, 調子のんな, 調子に乗んな, ちょうしのんな, ふざけんな, ざまあ, ざまみろ, てめえ
負けろ, 落ちろ, 失敗しろ, 失敗すればいい, ミスしろ, ミスれ, 落選しろ, 八百長, 審査員を買収, 審査員買収
`;

const DISCRIMINATION = `
キチガイ, 気違い, 気狂い, 基地外, マジキチ, ガイジ, 害児, 池沼, 知障, 知恵遅れ, 白痴, かたわ, めくら, つんぼ, びっこひ, びっこ引, アスペ, 糖質かよ, 障害者かよ, 障害者みたい, 障害児かよ, メンヘラ
チョン, チャンコロ, シナ人, 支那, 鮮人, 土人, 黒んぼ, ニガー, 毛唐, ジャップ, 非国民, 売国奴, 国へ帰れ, 国に帰れ, 部落民, 穢多, 非人, 劣等民族, 劣等人種
ホモ, オカマ, レズ, 女のくせに, 男のくせに, 外人のくせに, 外国人のくせに, 田舎者, 田舎もん, 貧乏人, 乞食, 陰キャ, チー牛, キモオタ, 低学歴, ニート
`;

const SEXUAL_CONTENT = `
セックス, セクロス, セフレ, エッチ, えちえち, エロ, エロい, えろすぎ, 変態, 痴漢, 盗撮, 猥褻, わいせつ, 淫乱, ビッチ, ヤリマン, ヤリチン, ロリコン, ショタコン, 童貞, 処女
ちんこ, ちんぽ, ちんちん, まんこ, ペニス, クリトリス, アナル, おっぱい, 巨乳, 貧乳, 爆乳, 乳首, 股間, 勃起, 射精, 精液, 中出し, 顔射, フェラ, フェラチオ, クンニ, パイズリ, 手コキ
オナニー, 自慰, シコる, シコった, シコシコ, シコい, レイプ, 強姦, 輪姦, 犯すぞ, 犯したい, 犯してやる, やらせろ, 抱かせて, 抱かせろ, 性行為, 性交, 性奴隷, ムラムラ, 欲情
ヌード, 全裸, 裸の写真, 裸見, 裸を見, 裸みせ, 裸になっ, はだか見, はだかみせ, はだかの写真, 下着, パンチラ, パンツ見, パンツみせ, パンツ何色, パンツの色, スカートの中, ブラジャー
胸触, 胸を触, 胸さわ, 胸揉, 胸もみ, 胸大きい, 胸でか, 胸見せ, 尻触, 尻を触, 体触, 体を触, 揉みたい, 揉ませて, 舐めたい, 舐めさせ, キスしたい, キスさせ, キスしよ, 服脱いで, 脱いで見せ, 脱げよ
何カップ, スリーサイズ, ラブホ, ホテル行こ, ホテルに行こ, ポルノ, アダルト動画, アダルトサイト, 無修正, 風俗, デリヘル, ソープランド, 売春, 買春, 援交, 円光, 援助交際, パパ活, ママ活, av女優
`;

const SOLICITATION = `
line交換, ライン交換, line教え, ライン教え, lineおしえ, ラインおしえ, lineを教え, lineしよ, ラインしよ, lineして, line追加, ライン追加, lineやって, ラインやって, lineで連絡, lineで話
line id, lineのid, ラインid, ラインのid, id交換, id教え, id検索, カカオトーク, カカオやって, カカオ交換, テレグラム, インスタ教え, インスタおしえ, インスタ交換, 裏垢, 裏アカ
dmして, dmちょうだい, dmください, dm下さい, dmくれ, dm送って, dm待って, dmで話, dmしよ, 連絡先教え, 連絡先を教え, 連絡先おしえ, 連絡先交換, 連絡先を交換, メアド, 番号教え, 電話番号, 住所教え, 住所を教え, 住所おしえ
どこ住み, どこに住んでる, 家どこ, 最寄り駅教え, 彼氏いる, 彼女いる, 会いませんか, 二人で会お, 2人で会お, ふたりで会お, 二人で会わ, 2人で会わ, 二人きりで, 2人きりで, ふたりきりで, 二人だけで会, こっそり会, 内緒で会
親には内緒, 親に内緒, 親にはないしょ, 親にないしょ, 泊めてあげる, 自撮り送, 自撮りを送, 自撮り見せ, 顔写真送, 顔写真を送, 制服売って, お小遣いあげ, おこづかいあげ, お金あげる, 神待ち, 出会い系, 出会い募集, 彼女募集, 彼氏募集
副業, 高収入, 高額バイト, 闇バイト, 裏バイト, 即日現金, 即金, 稼げる, 稼げます, 稼ぎませんか, 稼ぎたい人, 儲かる, 儲かります, 不労所得, 仮想通貨, 暗号資産, オンラインカジノ, オンカジ, 現金プレゼント, 現金配布
プロフ見て, プロフみて, プロフのリンク, プロフィールのリンク, 相互フォロー, フォロバ, 今すぐ登録, 今すぐクリック, 無料登録, 招待コード, チケット売ります, 高額買取, 大麻売, 覚醒剤, 覚せい剤
gmail, hotmail, icloud, ezweb, ジーメール, アットマーク, ドットコム, ぜろきゅうぜろ, ぜろはちぜろ, ぜろななぜろ
`;

const ENGLISH = `
fuck, fucks, fucked, fucker, fuckers, fucking, fuckin, fuck you, fuck off, motherfucker, motherfuckers, fck, fcking, fuk, fk you, stfu, gtfo, ファック
shit, shits, shitty, sh1t, sht, bullshit, shithead, crap, crappy, bitch, bitches, b1tch, btch, bastard, bastards, asshole, assholes, arsehole, dumbass, jackass, my ass
cunt, cunts, twat, wanker, prick, dickhead, douche, douchebag, piss off, screw you, shut up, go to hell, burn in hell, rot in hell
idiot, idiots, idiotic, stupid, dumb, moron, morons, imbecile, loser, losers, pathetic, worthless, useless, talentless, no talent, disgusting, disgrace, scum, trash, garbage, ugly, fatso, fatty, fat pig, fat cow
you suck, u suck, you all suck, guys suck, they suck, you sucked, band sucks, school sucks, playing sucks, he sucks, she sucks, worst band, hate you, hates you, nobody likes you, no one likes you
kill yourself, kill yourselves, kill urself, kys, kill you, kill u, kill them, kill all of you, go die, just die, should die, you die, you all die, please die, drop dead, hang yourself, shoot you, shoot up, stab you, beat you up, hurt you, bomb the, know where you live
nigger, niggers, nigga, faggot, faggots, fags, dyke, tranny, retard, retards, retarded, spastic, chink, chinks, gook, jap, japs, kike, spic, nazi, nazis, heil hitler, so gay, back to your country
sex, sexy, porn, porno, nude, nudes, naked, boobs, tits, pussy, penis, vagina, dick, cock, blowjob, horny, masturbate, jerk off, rape, raped, rapist, slut, sluts, whore, whores, hentai, panties, pedo
dm me, text me, add me on, message me on, whatsapp, snapchat, telegram, onlyfans, sugar daddy, send pics, meet me alone, free money, easy money, make money, bitcoin, crypto, click here, link in bio
`;

export const INITIAL_BLOCKED_WORDS = [THREATS, INSULTS, DISCRIMINATION, SEXUAL_CONTENT, SOLICITATION, ENGLISH].join('');
