chart-datum: Nível de redução. Nível a partir do qual se medem as profundidades e as alturas de secagem da carta. Nas cartas do Almirantado, costuma ficar próximo da menor maré astronômica.
drying-height: Altura de secagem. Altura, acima do nível de redução, de uma feição que cobre e descobre com a maré. Aparece sublinhada na carta.
lowest-astronomical-tide: Menor maré astronômica. O nível mais baixo previsto para a maré em condições médias de tempo, em quaisquer posições do Sol e da Lua.
spring-tide: Maré de sizígia. Maré de grande amplitude e correntes fortes, que ocorre um ou dois dias depois da lua nova e da lua cheia.
neap-tide: Maré de quadratura. Maré de pequena amplitude e correntes fracas, que ocorre logo depois dos quartos crescente e minguante.
tidal-stream: Corrente de maré. Movimento horizontal da água causado pela maré. É descrita pela direção para onde flui e pela velocidade.
set: Rumo da corrente. Direção para onde flui uma corrente marítima ou de maré, em graus verdadeiros.
leeway: Abatimento. Ângulo entre a proa da embarcação e sua trajetória na água, causado pelo vento que a empurra de lado.
dead-reckoning: Posição estimada. Calculada pelo rumo e pela distância navegada desde a última posição determinada, sem considerar maré nem abatimento.
estimated-position: Posição estimada corrigida. Posição estimada à qual se aplicam o abatimento e o efeito da corrente marítima ou de maré.
running-fix: Posição por marcações sucessivas. Obtida com duas linhas de posição tomadas em horas diferentes, transportando a primeira ao longo da derrota.
cocked-hat: Triângulo de incerteza. Pequeno triângulo formado quando três linhas de posição não se cruzam em um ponto. Se for grande, indica erro.
transit: Alinhamento. Dois objetos fixos, representados na carta, vistos em linha. Fornece uma linha de posição precisa e permite verificar a agulha.
clearing-bearing: Marcação de segurança. Marcação limite, planejada, de um objeto da carta. Mantendo-se do lado seguro dela, a embarcação fica safa de um perigo.
variation: Declinação magnética. Ângulo entre o norte verdadeiro e o norte magnético em um local. É indicada na carta e muda lentamente com o tempo.
deviation: Desvio da agulha. Ângulo entre o norte magnético e o norte da agulha, causado pelo magnetismo da própria embarcação. Muda conforme a proa.
course-to-steer: Rumo a governar. A proa que faz a embarcação seguir a derrota planejada, já compensados a corrente de maré, a corrente marítima e o abatimento.
nautical-mile: Milha náutica. Unidade de distância no mar, igual a 1.852 metros, quase exatamente um minuto de latitude.
rhumb-line: Loxodromia. Linha que corta todos os meridianos no mesmo ângulo. Aparece como uma reta na carta de Mercator.
great-circle: Círculo máximo. Círculo sobre a Terra cujo centro é o da própria Terra. Seu arco, a ortodromia, é o caminho mais curto entre dois lugares.
passage-plan: 'Plano de viagem. Plano de berço a berço, elaborado e seguido em quatro etapas: avaliação, planejamento, execução e monitoramento.'
under-keel-clearance: Folga abaixo da quilha. Altura de água entre o ponto mais baixo da embarcação e o fundo do mar.
air-draught: Calado aéreo. Altura da linha d'água até o ponto mais alto da embarcação, que define se ela pode passar sob uma ponte ou um cabo.
parallel-indexing: Navegação paralela indexada. Método de controlar a derrota pelo radar, mantendo o eco de um alvo fixo sobre uma reta paralela à derrota planejada.
notices-to-mariners: Avisos aos Navegantes. Avisos oficiais, publicados toda semana, com as correções necessárias para manter atualizadas as cartas e publicações náuticas.
ecdis: Sistema Eletrônico de Apresentação de Cartas e Informações. Equipamento aprovado que exibe cartas eletrônicas oficiais com a posição da embarcação e pode substituir as de papel.
enc: Carta náutica eletrônica. Carta vetorial oficial para ECDIS, cujos objetos podem ser consultados e podem disparar alarmes.
safety-contour: Isóbata de segurança. Linha de profundidade que o navegante escolhe no ECDIS para separar as águas seguras das perigosas e disparar alarmes.
gnss: Sistema Global de Navegação por Satélite. Qualquer sistema de satélites que fornece a posição no mundo todo, como o GPS ou o Galileo.
arpa: Auxílio Automático de Plotagem Radar. Função do radar que acompanha alvos e calcula seu rumo, sua velocidade e seu ponto de maior aproximação.
index-error: Erro instrumental. Erro do sextante quando seus dois espelhos não estão paralelos com a alidade no zero. É aplicado a todas as leituras.
colregs: Regulamento Internacional para Evitar Abalroamentos no Mar (RIPEAM). As regras de governo, luzes, marcas e sinais que todas as embarcações seguem.
power-driven-vessel: Embarcação de propulsão mecânica. Qualquer embarcação movida por máquina. Um veleiro passa a ser uma sempre que é impulsionado pelo motor.
sailing-vessel: Embarcação a vela. A que navega a vela sem usar o motor, se tiver um, para propulsão.
underway: Em movimento. Que não está fundeada, amarrada à terra nem encalhada. Uma embarcação à deriva continua em movimento.
making-way: Com seguimento. Deslocando-se na água, em vez de parada nela. Uma embarcação pode estar em movimento sem ter seguimento.
not-under-command: Sem governo. Incapaz de manobrar como as Regras exigem por uma circunstância excepcional, como avaria de máquina ou de leme, e por isso incapaz de sair do caminho.
restricted-in-her-ability-to-manoeuvre: Com capacidade de manobra restrita. Incapaz de se manter fora do caminho de outra embarcação porque a natureza do seu serviço, como dragagem ou lançamento de cabos, limita suas manobras.
constrained-by-her-draught: Restrita devido ao seu calado. Embarcação de propulsão mecânica que mal pode se desviar do rumo, por causa do seu calado em relação à profundidade e à largura das águas navegáveis.
engaged-in-fishing: Engajada na pesca. Pescando com redes, linhas, redes de arrasto ou outro equipamento que restringe a manobrabilidade. A pesca de corrico não conta.
give-way-vessel: Embarcação obrigada a manobrar. A que deve se manter fora do caminho de outra, manobrando com antecedência e de forma substancial.
stand-on-vessel: Embarcação que tem preferência. A que, de início, mantém rumo e velocidade enquanto a outra se afasta. Ela pode manobrar e, em último caso, deve fazer isso.
risk-of-collision: Risco de abalroamento. Perigo de duas embarcações colidirem. Existe se a marcação de uma embarcação que se aproxima quase não varia, ou se houver qualquer dúvida.
close-quarters-situation: Situação de proximidade excessiva. Aproximação tão grande que resta pouco espaço ou tempo para evitar o abalroamento. As Regras não fixam uma distância.
safe-speed: Velocidade de segurança. A que permite à embarcação agir adequadamente para evitar um abalroamento e parar em uma distância apropriada às condições.
look-out: Vigilância. Atenção contínua, visual, auditiva e por todos os meios disponíveis, para avaliar a situação e o risco de abalroamento.
restricted-visibility: Visibilidade restrita. Qualquer condição em que nevoeiro, névoa, neve, chuva forte, tempestade de areia ou algo semelhante limita a distância que se enxerga.
in-sight-of-one-another: No visual uma da outra. Diz-se de duas embarcações quando uma pode ser observada visualmente pela outra. A detecção por radar ou AIS não conta.
overtaking: Ultrapassagem. Alcançar outra embarcação vindo de mais de 22,5 graus por ante a ré do seu través, de onde à noite só se vê sua luz de alcançado.
head-on-situation: Situação de roda a roda. Duas embarcações de propulsão mecânica em rumos opostos ou quase opostos, com risco de abalroamento. Ambas devem guinar para boreste.
crossing-situation: Situação de rumos cruzados. Duas embarcações de propulsão mecânica se cruzam com risco de abalroamento. Manobra a que avista a outra por boreste.
traffic-separation-scheme: Esquema de separação de tráfego. Medida de organização do tráfego que separa fluxos opostos, dando a cada um sua via de mão única.
inshore-traffic-zone: Zona de tráfego costeiro. Área entre um esquema de separação de tráfego e a costa, que o tráfego de passagem normalmente não deve usar.
not-impede: Não interferir na passagem. Agir cedo o bastante para dar a outra embarcação espaço para passar com segurança, se possível antes que surja risco de abalroamento.
closest-point-of-approach: Ponto de maior aproximação (PMA). A menor distância que haverá entre duas embarcações se ambas mantiverem o rumo e a velocidade atuais.
aspect: 'Aspecto ou ângulo do alvo. Como outra embarcação se apresenta para você: a marcação relativa da sua embarcação, contada a partir da proa dela.'
abaft-the-beam: Por ante a ré do través. Em uma direção mais a ré do que a perpendicular à linha proa-popa da embarcação.
masthead-light: Luz de mastro. Luz branca sobre a linha de centro, visível em um setor de 225 graus, da proa até 22,5 graus por ante a ré do través em cada bordo.
sidelight: Luz de bordo. Luz verde a boreste ou encarnada a bombordo, visível em um setor de 112,5 graus, da proa até por ante a ré do través.
sternlight: Luz de alcançado. Luz branca na popa, visível em um setor de 135 graus, ou seja, 67,5 graus para cada bordo a partir da popa.
towing-light: Luz de reboque. Luz amarela com o mesmo setor da luz de alcançado, exibida acima dela pela embarcação que reboca pela popa.
all-round-light: Luz circular. Luz visível sem interrupção em todos os 360 graus do horizonte.
anchor-light: Luz de fundeio. Luz circular branca exibida por uma embarcação fundeada. Com 50 metros ou mais, ela exibe duas, sendo a de vante mais alta.
day-shape: Marca diurna. Esfera, cone, cilindro ou losango de cor preta que a embarcação exibe de dia para informar às outras o que está fazendo.
short-blast: Apito curto. Toque de apito com cerca de um segundo, usado em sinais de manobra, de advertência e de cerração.
prolonged-blast: Apito longo. Toque de apito de quatro a seis segundos, usado em nevoeiro, em curvas sem visibilidade e em sinais de ultrapassagem.
fog-signal: Sinal de cerração. Sinal sonoro que a embarcação emite em intervalos fixos, dentro ou perto de uma área de visibilidade restrita, para indicar sua presença e o que está fazendo.
length-of-tow: Comprimento do reboque. Distância da popa do rebocador até a extremidade de ré do rebocado. As luzes e marcas mudam quando passa de 200 metros.
composite-unit: Unidade integrada. Uma embarcação que empurra e a que vai à sua frente, ligadas de forma tão rígida que contam como uma só embarcação de propulsão mecânica.
trawling: Pesca de arrasto. Feita arrastando uma rede ou outro equipamento pela água. A embarcação exibe uma luz circular verde sobre uma branca.
iala: Organização internacional de auxílios à navegação marítima (AISM). Seu sistema de balizamento divide o mundo em Região A e Região B.
lateral-mark: Sinal lateral. Sinal encarnado ou verde em um dos lados de um canal. Ao entrar no porto, o encarnado fica a bombordo na Região A e a boreste na Região B.
cardinal-mark: Sinal cardinal. Sinal preto e amarelo chamado norte, leste, sul ou oeste. As águas seguras ficam do lado que dá nome a ele.
isolated-danger-mark: Sinal de perigo isolado. Sinal preto com faixas encarnadas e duas esferas pretas, colocado sobre um pequeno perigo cercado de águas navegáveis.
safe-water-mark: Sinal de águas seguras. Sinal com faixas verticais encarnadas e brancas, cercado de águas navegáveis, muitas vezes no início de um canal.
special-mark: Sinal especial. Sinal amarelo que indica uma área ou feição especial, como um cabo, uma fazenda marinha ou uma área de esqui aquático.
preferred-channel-mark: Sinal de canal preferencial. Sinal lateral com uma faixa da outra cor, colocado onde o canal se bifurca para indicar a rota principal.
emergency-wreck-buoy: Boia de naufrágio de emergência. Boia com faixas verticais azuis e amarelas e luz alternada azul e amarela, colocada por pouco tempo sobre um naufrágio recente.
direction-of-buoyage: Direção convencional do balizamento. A que define os lados de bombordo e boreste de um canal, normalmente a de quem vem do mar.
topmark: Marca de tope. Forma no alto de uma boia ou baliza, como cone, cilindro ou esfera, que identifica o sinal de dia.
occulting: De ocultação. Luz que se apaga em intervalos regulares e fica mais tempo acesa do que apagada.
isophase: Isofásica. Luz que fica acesa e apagada por tempos iguais, indicada na carta como Iso.
sector-light: Luz de setor. Luz que exibe cores diferentes em setores diferentes, para indicar um canal seguro e os perigos ao lado dele.
leading-lights: Luzes de alinhamento. Duas luzes, a posterior mais alta, que ficam alinhadas quando a embarcação está na derrota segura.
nominal-range: Alcance nominal. Distância em que uma luz pode ser vista quando a visibilidade meteorológica é de 10 milhas náuticas. É o alcance indicado nas cartas.
dipping-distance: Alcance geográfico. Distância em que uma luz boia ou alaga, isto é, surge ou some no horizonte. Depende da altitude da luz e da elevação do seu olho.
racon: Respondedor radar que reage ao pulso do radar de uma embarcação e aparece na tela como uma letra em Morse, além da sua posição.
officer-of-the-watch: Oficial de quarto. Oficial de náutica encarregado do quarto de navegação, que representa o comandante e responde pela segurança da navegação nesse período.
standing-orders: Ordens permanentes. Instruções escritas e permanentes do comandante sobre o serviço de quarto a bordo, que todo oficial de quarto lê e assina.
night-orders: Ordens noturnas. Instruções escritas do comandante para uma noite ou um período específico, que complementam as ordens permanentes.
the-con: A manobra. Controle do rumo e da velocidade da embarcação. Só uma pessoa a tem de cada vez, e ela é passada com palavras claras.
bridge-resource-management: Gerenciamento de recursos do passadiço. Bom uso de todas as pessoas, equipamentos e informações do passadiço, para que o erro de uma pessoa seja percebido antes de causar dano.
situational-awareness: Consciência situacional. Saber o que está acontecendo ao redor da embarcação, entender o que isso significa e prever o que vem a seguir.
closed-loop-communication: Comunicação em circuito fechado. Dar uma ordem, ouvir sua repetição e confirmar, para que as duas pessoas saibam que ela foi entendida.
error-chain: Cadeia de erros. Série de pequenos erros ou falhas que, juntos, levam a um acidente. Romper qualquer elo pode evitá-lo.
authority-gradient: Gradiente de autoridade. Diferença de poder entre superiores e subordinados de uma equipe. Se for grande demais, os subordinados não se manifestam.
bnwas: Sistema de Alarme do Quarto de Navegação no Passadiço. Equipamento que alerta outras pessoas a bordo se quem está de quarto deixa de responder.
ais: Sistema de Identificação Automática. Equipamento VHF que troca automaticamente identidade, posição, rumo e velocidade com outras embarcações e estações em terra.
vessel-traffic-service: Serviço de tráfego de embarcações. Serviço em terra que monitora as embarcações em um porto ou área movimentada e dá informações, orientações ou instruções.
pilot-card: Cartão do prático. Resumo das dimensões, do calado, das máquinas e das características de manobra da embarcação, entregue ao prático no embarque.
non-follow-up: Governo sem acompanhamento. Modo em que o leme se move enquanto uma alavanca é acionada e fica onde está quando ela é solta.
echo-sounder: Ecobatímetro. Instrumento que mede a profundidade pelo tempo que um pulso sonoro leva para ir ao fundo e voltar.
anchor-watch: Serviço de fundeio. Quarto mantido com a embarcação fundeada para verificar a posição, o tempo, o tráfego próximo e suas luzes e marcas.
isobar: Isóbara. Linha da carta meteorológica que une pontos de mesma pressão. Quanto mais próximas as isóbaras, mais forte o vento.
depression: Depressão. Área de baixa pressão que costuma trazer nuvens, chuva e ventos fortes. No hemisfério norte, eles giram em torno dela no sentido anti-horário.
anticyclone: Anticiclone. Área de alta pressão, geralmente com tempo estável. No hemisfério norte, os ventos giram em torno dela no sentido horário.
warm-front: Frente quente. Limite em que o ar quente avança e sobe sobre o ar mais frio, trazendo nuvens cada vez mais baixas, chuva contínua e piora da visibilidade.
cold-front: Frente fria. Limite em que o ar frio avança por baixo do ar mais quente, trazendo chuva forte e borrascas e, depois, tempo mais aberto com pancadas de chuva.
occluded-front: Frente oclusa. Formada quando uma frente fria alcança uma frente quente e ergue o ar quente da superfície.
veering: Rondar no sentido horário. Mudança da direção do vento, por exemplo, de sudoeste para noroeste.
backing: Rondar no sentido anti-horário. Mudança da direção do vento, por exemplo, de oeste para sudoeste.
buys-ballots-law: Lei de Buys Ballot. De costas para o vento, a baixa pressão fica à sua esquerda no hemisfério norte e à sua direita no hemisfério sul.
dew-point: Ponto de orvalho. Temperatura até a qual o ar precisa esfriar para ficar saturado e começar a formar nevoeiro, nuvens ou orvalho.
advection-fog: Nevoeiro de advecção. Forma-se quando o ar quente e úmido passa sobre um mar mais frio. Pode durar dias, mesmo com vento fresco.
radiation-fog: Nevoeiro de radiação. Forma-se sobre a terra em noites claras e calmas, quando o solo esfria. Pode se deslocar para rios e águas costeiras.
katabatic-wind: Vento catabático. Vento de ar frio e denso que desce uma encosta, muitas vezes à noite, e pode atingir um fundeadouro de repente.
sea-breeze: Brisa marítima ou viração. Vento diurno que sopra do mar para a terra, porque a terra esquenta mais rápido que a água.
squall: Borrasca. Aumento súbito e forte do vento que dura pelo menos um minuto, muitas vezes com chuva forte e mudança de direção.
beaufort-scale: Escala Beaufort. Escala da força do vento, de 0, calmaria, a 12, furacão, que pode ser estimada pelo aspecto do mar.
apparent-wind: Vento aparente. O que se sente em uma embarcação que se desloca, combinando o vento verdadeiro com o gerado pelo seu próprio movimento.
fetch: Pista. Extensão de mar aberto sobre a qual o vento soprou. Quanto mais longa, maiores as ondas.
swell: Marulho. Ondas longas e regulares geradas por um vento que soprou em outro lugar ou em um momento anterior.
tropical-revolving-storm: Ciclone tropical. Sistema intenso de baixa pressão que se forma sobre mares tropicais quentes. Os mais fortes são chamados de furacões, tufões ou ciclones.
dangerous-semicircle: 'Semicírculo perigoso. Metade de um ciclone tropical em que os ventos são mais fortes e empurram a embarcação para a trajetória dele: a direita, no hemisfério norte.'
synoptic-chart: Carta sinótica. Mapa meteorológico que mostra isóbaras, sistemas de pressão e frentes de uma grande área em um dado momento.
displacement: Deslocamento. Peso total da embarcação com tudo o que há nela, igual ao peso da água que ela desloca.
deadweight: 'Porte bruto. Peso que a embarcação transporta, como combustível, água, mantimentos e pessoas: o deslocamento menos o deslocamento leve.'
lightship: Deslocamento leve. Peso da embarcação completa e vazia, sem combustível, água, mantimentos, tripulação ou hóspedes.
draught: Calado. Distância vertical da linha d'água até a parte mais baixa da quilha.
freeboard: Borda livre. Distância vertical da linha d'água até a borda do convés estanque principal, medida a meia-nau.
reserve-buoyancy: Reserva de flutuabilidade. Volume dos espaços estanques acima da linha d'água, que mantém a embarcação flutuando quando ela recebe peso ou água.
trim: Compasso ou trim. Diferença entre o calado a vante e o calado a ré. A embarcação que cala mais a ré está derrabada.
centre-of-gravity: Centro de gravidade. Ponto, chamado G, em que todo o peso da embarcação atua verticalmente para baixo.
centre-of-buoyancy: Centro de carena. Centro do volume submerso do casco, chamado B, em que o empuxo atua verticalmente para cima.
metacentre: Metacentro. Ponto, chamado M, em que a linha de ação do empuxo cruza a linha de centro quando a embarcação aderna em um pequeno ângulo.
metacentric-height: Altura metacêntrica. Distância, chamada GM, do centro de gravidade até o metacentro, acima dele. Mede a estabilidade em pequenos ângulos de inclinação.
righting-lever: Braço de endireitamento. Distância horizontal, chamada GZ, entre as linhas de ação do peso e do empuxo em uma embarcação adernada. É o que a faz adriçar.
free-surface-effect: Efeito de superfície livre. Perda de estabilidade causada pelo líquido que corre em um tanque ou espaço parcialmente cheio quando a embarcação aderna.
heel: Adernamento. Inclinação lateral causada por uma força externa, como vento, ondas ou uma guinada brusca.
list: Banda permanente. Inclinação constante para um bordo, causada por pesos a bordo colocados fora da linha de centro.
angle-of-loll: Ângulo de banda por GM negativa. Ângulo em que se equilibra uma embarcação com estabilidade inicial negativa. Ela pode tombar para o mesmo ângulo no outro bordo.
stiff-vessel: Embarcação dura. A que tem grande altura metacêntrica, adriça rápido e tem balanço curto e brusco.
tender-vessel: Embarcação mole. A que tem pequena altura metacêntrica, aderna com facilidade e tem balanço longo e lento.
angle-of-vanishing-stability: Ângulo de estabilidade nula. Ângulo de inclinação em que o braço de endireitamento cai a zero. Além dele, a embarcação emborca.
downflooding: Alagamento por aberturas. Entrada de água no casco por uma abertura sem fechamento estanque ao tempo, quando a embarcação aderna a ponto de submergi-la.
watertight: Estanque à água. Capaz de impedir a passagem de água nos dois sentidos, mesmo sob a pressão de um compartimento alagado.
weathertight: Estanque ao tempo. Capaz de barrar chuva, borrifos e ondas em qualquer estado do mar, mas não feito para ficar submerso.
broaching: Atravessar ao mar. Ser jogado de repente, sem controle, de través para as ondas ao correr com mar grosso de popa.
length-overall: Comprimento total ou de roda a roda. O maior comprimento da embarcação, do ponto mais a vante ao ponto mais a ré.
gross-tonnage: Arqueação bruta. Medida do volume fechado total da embarcação, e não do seu peso. Define quais normas se aplicam a ela.
load-line: Linha de carga. Marca no costado que indica o calado máximo até o qual a embarcação pode ser legalmente carregada.
bulkhead: Antepara. Parede vertical no interior da embarcação. Divide-a em compartimentos, dá resistência e pode conter água ou fogo.
collision-bulkhead: Antepara de colisão. Antepara estanque e reforçada mais próxima da proa, que limita o alagamento se a proa for avariada.
sheer: Tosamento do convés. Curvatura do convés para cima, da meia-nau em direção à proa e à popa.
camber: Abaulamento. Curvatura do convés, que desce da linha de centro para cada bordo e deixa a água escoar.
hogging: Alquebramento. Flexão do casco em que o meio sobe e as extremidades descem, como com a crista de uma onda a meia-nau.
sagging: Contra-alquebramento. Flexão do casco em que o meio desce e as extremidades sobem, como com o cavado de uma onda a meia-nau.
racking: Deformação transversal. Distorção lateral da seção do casco, causada pelo balanço. Resistem a ela as anteparas e as borboletas entre cavernas e vaus.
panting: Movimento do chapeamento do casco para dentro e para fora, perto da proa, causado pela variação da pressão da água quando a embarcação caturra.
pounding: Batida de proa. Forte impacto da parte de vante do fundo contra o mar quando a embarcação caturra.
bilge: Porão ou sentina. Parte mais baixa do interior do casco, onde se acumulam a água e o óleo de vazamentos.
seacock: Válvula de fundo. Instalada onde uma tubulação atravessa o casco, para poder bloquear a entrada do mar.
freeing-port: Saída d'água. Abertura na borda-falsa que deixa a água embarcada no convés escoar rapidamente para o mar.
galvanic-corrosion: Corrosão galvânica. Desgaste do menos nobre de dois metais diferentes quando estão em contato elétrico na água do mar.
sacrificial-anode: Anodo de sacrifício. Bloco de zinco, alumínio ou magnésio instalado para se corroer no lugar do casco, dos eixos e dos hélices.
safe-working-load: Carga segura de trabalho. A maior carga que um equipamento de içamento está certificado a suportar em uso normal.
pivot-point: Ponto pivô. Ponto em torno do qual a embarcação parece girar. Fica a vante com seguimento a vante, e a ré com seguimento a ré.
transverse-thrust: Efeito lateral do hélice. Empurrão para o lado causado pela sua rotação. Com máquina atrás, um hélice fixo de passo direito joga a popa para bombordo.
turning-circle: Curva de giro. Trajetória que a embarcação descreve quando o leme é carregado para um bordo e mantido assim.
steerage-way: Velocidade de governo. Seguimento suficiente na água para que o leme controle a proa da embarcação.
windage: Área vélica. Área da embarcação acima da água sobre a qual o vento pode atuar.
squat: Afundamento e mudança de trim de uma embarcação que navega em águas rasas. Cresce aproximadamente com o quadrado da velocidade.
bank-effect: Efeito de margem. Tendência, ao navegar perto de uma margem, de a proa ser repelida e a popa ser atraída.
interaction: Interação. Repulsão e atração entre embarcações que passam muito próximas, causadas pela pressão da água em volta dos cascos.
scope: Filame. Comprimento de amarra largado, em relação à profundidade.
shackle-of-cable: Quartel de amarra. Comprimento padrão de amarra, igual a 15 braças, cerca de 27,5 metros.
catenary: Catenária. Curva formada pela amarra ou pelo cabo de reboque. Absorve os trancos e mantém horizontal a tração sobre a âncora.
windlass: Molinete. Guincho motorizado no convés de proa que arria e iça a âncora e a amarra.
brought-up: Portando pela amarra. Diz-se da embarcação segura pela âncora já unhada, depois que a amarra tesou e em seguida brandeou.
dragging-anchor: Garrar. Sair da posição porque a âncora está deslizando pelo fundo em vez de segurar.
swinging-circle: Círculo de giro no fundeio. Área que uma embarcação fundeada pode varrer. Seu raio é o filame mais o comprimento da embarcação.
spring-line: Espringue. Espia passada ao longo do costado, que impede a embarcação atracada de se mover para vante ou para ré.
mediterranean-moor: Atracação à mediterrânea. De popa para o cais, com a proa segura por âncoras ou por um cabo de poita.
snap-back: Chicoteamento. Recuo violento de um cabo que se parte sob tensão. Pode matar quem estiver no caminho.
bight: Seio. Volta ou curva frouxa de um cabo. Nunca fique dentro de um, pois ele pode tesar sem aviso.
pilot-ladder: Escada de prático. Escada de cabo com degraus rígidos e separadores, construída e instalada conforme normas internacionais para o prático embarcar com segurança.
tender: Bote de apoio. Pequena embarcação que o iate leva ou reboca, usada para transportar pessoas e mantimentos e para esportes aquáticos.
kill-cord: Cordão corta-motor. Liga o condutor a uma chave que desliga o motor se ele for arremessado para longe dos comandos.
personal-watercraft: Moto aquática. Pequena embarcação movida a jato d'água, em que o condutor vai sentado ou em pé sobre ela, e não dentro.
rib: Bote inflável de casco rígido. Embarcação aberta e rápida, com casco sólido e tubos infláveis nas laterais.
davit: Turco. Guindaste ou braço que leva um bote ou uma balsa salva-vidas para fora da borda, para lançamento e recolhimento.
painter: Boça. Cabo preso à proa de um bote, ou a uma balsa salva-vidas, para amarração ou reboque.
lee: Sotavento. Lado abrigado de uma embarcação ou da terra, oposto ao vento. O iate faz sombra para proteger um bote a contrabordo.
towing-bridle: Cabresteira de reboque. Cabo de duas pernadas que divide a carga entre dois pontos resistentes e ajuda o rebocado a seguir alinhado.
passerelle: Passarela. Prancha de embarque do iate, geralmente estendida da popa ao cais quando ele está atracado de popa.
passenger: Passageiro. Qualquer pessoa a bordo, exceto o comandante, quem trabalha nas atividades da embarcação e crianças com menos de um ano.
decompression-illness: Doença descompressiva. Lesão causada por bolhas de gás que se formam no corpo do mergulhador durante ou após a subida. Exige oxigênio e orientação médica urgente.
thermal-runaway: Fuga térmica. Autoaquecimento descontrolado de uma bateria de íons de lítio, que libera gás tóxico e inflamável e pode causar incêndio ou explosão.
solas: Convenção Internacional para a Salvaguarda da Vida Humana no Mar, que define padrões mínimos para construir, equipar e operar navios.
yacht-code: Norma de segurança do Red Ensign Group para grandes iates comerciais, aceita como equivalente às convenções escritas para navios mercantes.
life-saving-appliances: Equipamentos de salvatagem. Os que salvam vidas quando alguém cai na água ou a embarcação é abandonada, como coletes, boias e balsas salva-vidas.
muster-list: Tabela mestra. Quadro que informa os sinais de alarme e diz a cada tripulante aonde ir e o que fazer em uma emergência.
muster-station: Posto de reunião. Local onde tripulantes e hóspedes se reúnem, e são contados, quando soa o alarme de emergência.
general-emergency-alarm: Alarme geral de emergência. Sete ou mais toques curtos seguidos de um longo, no apito e nas campainhas de alarme, chamando todos aos postos de reunião.
liferaft: Balsa salva-vidas. Embarcação de sobrevivência inflável, com cobertura e palamenta de emergência, que mantém as pessoas fora da água após o abandono.
hydrostatic-release-unit: Dispositivo de escape hidrostático. Solta automaticamente uma balsa ou radiobaliza pela pressão da água, antes que a embarcação, ao afundar, a leve a mais de quatro metros.
weak-link: Elo fraco. Peça que segura a boça da balsa pelo tempo necessário para inflá-la e depois se rompe, para que a embarcação não a arraste ao afundar.
immersion-suit: Roupa de imersão. Traje impermeável que cobre o corpo todo, exceto o rosto, e retarda a perda de calor na água fria.
rescue-boat: Bote de resgate. Mantido pronto para lançamento rápido, para recolher pessoas da água e reunir as balsas salva-vidas.
cold-shock: Choque térmico. Arquejo, respiração acelerada e sobrecarga do coração nos primeiros minutos após entrar em água fria.
hypothermia: Hipotermia. Queda perigosa da temperatura central do corpo para menos de 35 °C, que causa confusão e pode levar à morte.
risk-assessment: Análise de risco. Exame cuidadoso do que pode causar dano em uma tarefa, com que probabilidade e gravidade, e de como controlar isso.
permit-to-work: Permissão de trabalho. Documento assinado, com prazo de validade, que confirma que as precauções foram tomadas antes de começar um serviço perigoso.
toolbox-talk: Diálogo de segurança. Conversa rápida logo antes de um serviço, para que todos os envolvidos entendam a tarefa, seus perigos e o papel de cada um.
enclosed-space: Espaço confinado. Espaço com aberturas limitadas e pouca ventilação, não projetado para trabalho contínuo. Sua atmosfera pode matar.
coswp: Código de Práticas de Trabalho Seguro para Marítimos Mercantes. Orientação oficial do Reino Unido sobre saúde e segurança a bordo.
fire-tetrahedron: 'Tetraedro do fogo. As quatro coisas de que o fogo precisa: combustível, calor, oxigênio e reação química em cadeia. Retirar qualquer uma o apaga.'
flashpoint: Ponto de fulgor. A menor temperatura em que um líquido libera vapor suficiente para se inflamar por um instante ao contato com uma chama.
boundary-cooling: Resfriamento de contenção. Jogar água no lado externo dos conveses e anteparas em volta de um incêndio, para o calor não passar aos compartimentos vizinhos.
fire-damper: Damper corta-fogo. Aba em um duto de ventilação que se fecha para cortar o ar e impedir que a fumaça e as chamas se espalhem.
fire-main: Rede de incêndio. Tubulação que leva água do mar sob pressão das bombas de incêndio às tomadas distribuídas pela embarcação.
fire-control-plan: Plano de controle de incêndio. Desenho de cada convés com as divisórias corta-fogo, a detecção, os equipamentos de combate, os controles de ventilação e as rotas de fuga.
breathing-apparatus: Aparelho de respiração autônomo. Máscara e cilindro de ar comprimido que permitem a uma pessoa treinada trabalhar na fumaça ou em atmosfera perigosa.
eebd: Aparelho de respiração para escape de emergência. Capuz com pelo menos dez minutos de ar, só para fuga e nunca para combater incêndio ou entrar em um compartimento.
international-shore-connection: Conexão internacional de terra. Flange padronizado que permite bombear água de terra ou de outra embarcação para a rede de incêndio.
quick-closing-valve: Válvula de fechamento rápido. Válvula de um tanque de combustível que pode ser fechada de fora do compartimento, para cortar o combustível em um incêndio.
williamson-turn: 'Curva de Williamson. Manobra de homem ao mar: todo o leme para um bordo e, a 60 graus do rumo, todo para o outro, para voltar pela derrota original.'
scharnow-turn: 'Curva de Scharnow. Manobra para retomar a derrota em busca de alguém que caiu há mais tempo: todo o leme para um bordo e, a 240 graus do rumo, todo para o outro.'
blackout: Apagão. Perda total da energia elétrica principal, que também pode parar a propulsão, o governo e os equipamentos de navegação.
salvage: Salvamento marítimo. Ajuda voluntária que livra uma embarcação ou bens de um perigo no mar, e pela qual quem ajudou pode pedir uma recompensa.
marpol: Convenção Internacional para a Prevenção da Poluição por Navios. Seus seis anexos tratam de óleo, líquidos nocivos, substâncias embaladas, esgoto, lixo e ar.
special-area: Área especial. Área marítima em que a MARPOL impõe limites mais rígidos às descargas, por causa da sua ecologia, das suas águas ou do seu tráfego.
emission-control-area: Área de controle de emissões. Área marítima com limites mais rígidos de enxofre, material particulado ou óxidos de nitrogênio nos gases de descarga da embarcação.
nearest-land: Terra mais próxima. Linha de base a partir da qual se mede o mar territorial de um Estado. As distâncias de descarga da MARPOL são contadas dela, nem sempre da costa.
oil-record-book: Livro de Registro de Óleo. Registro oficial das operações da embarcação com óleo, como abastecimento, descarte de borra e descarga de água de porão.
oily-water-separator: Separador de água e óleo. Equipamento que retira o óleo da água de porão, para que nenhuma descarga contenha mais de 15 partes por milhão.
sopep: Plano de Emergência de Bordo para Poluição por Óleo. Plano aprovado que diz à tripulação como controlar e comunicar um derramamento de óleo.
bunkering: Abastecimento. Recebimento de combustível ou óleo lubrificante, seguindo uma lista de verificação que previne derramamentos e incêndios.
garbage-record-book: Livro de Registro de Lixo. Registro oficial de toda descarga, entrega em terra, incineração ou perda acidental de lixo da embarcação.
sewage: Esgoto ou águas negras. Efluente de vasos sanitários, mictórios e enfermarias, e qualquer outra água misturada a ele. O Anexo IV da MARPOL regula sua descarga.
grey-water: Águas cinzas. Efluente de chuveiros, pias, lavanderias e cozinhas. A MARPOL não as regula, mas as normas locais muitas vezes sim.
ballast-water: Água de lastro. Água embarcada para controlar o trim, o calado ou a estabilidade. Pode levar espécies nocivas de um mar para outro.
imo: Organização Marítima Internacional. Agência das Nações Unidas que elabora as convenções sobre segurança, proteção e poluição no mar.
mca: Agência marítima e de guarda costeira do Reino Unido. Autoridade que fiscaliza as normas de segurança marítima, certifica os marítimos e administra a Guarda Costeira.
maib: Órgão do Reino Unido que investiga acidentes marítimos para melhorar a segurança, e não para atribuir culpa.
flag-state: Estado de bandeira. País em que a embarcação está registrada, cujas leis valem a bordo e que emite seus certificados.
port-state-control: Controle pelo Estado do porto. Inspeção de embarcações estrangeiras nos portos de um país, para verificar se cumprem as convenções internacionais. As inseguras podem ser detidas.
classification-society: Sociedade classificadora. Organização independente que define regras técnicas para cascos e máquinas e vistoria as embarcações com base nelas.
merchant-shipping-notice: Aviso do Reino Unido que traz os detalhes técnicos de um regulamento. Deve ser cumprido quando o regulamento faz referência a ele.
marine-guidance-note: Aviso do Reino Unido com orientações e recomendações sobre segurança, prevenção da poluição e como cumprir a lei.
ism-code: Código Internacional de Gerenciamento de Segurança, que exige da empresa um sistema documentado de operação segura e prevenção da poluição.
safety-management-system: Sistema de gerenciamento de segurança. Políticas e procedimentos documentados de uma empresa para operar suas embarcações com segurança, lidar com emergências e aprender com incidentes.
designated-person-ashore: Pessoa designada em terra. Quem faz a ligação entre a tripulação e a alta direção da empresa e monitora a segurança e a prevenção da poluição em cada embarcação.
document-of-compliance: Documento de Conformidade. Certificado que comprova que a empresa cumpre o Código ISM. Cada uma de suas embarcações leva uma cópia.
non-conformity: Não conformidade. Situação em que evidências objetivas mostram que um requisito do sistema de gerenciamento de segurança não foi cumprido.
near-miss: Quase acidente. Evento que poderia ter causado lesão, dano ou poluição, mas não causou. É relatado para que outros possam aprender.
mlc: Convenção do Trabalho Marítimo, 2006, que define os direitos mínimos dos marítimos quanto a emprego, descanso, alojamento, saúde e bem-estar.
seafarer-employment-agreement: Contrato de trabalho marítimo. Contrato escrito entre o marítimo e o armador, que trata de salário, férias, aviso prévio e repatriação.
hours-of-rest: Horas de descanso. Tempo fora de serviço. O mínimo usual é de 10 horas em qualquer período de 24 horas e 77 horas em qualquer período de sete dias.
stcw: Convenção internacional sobre Padrões de Instrução, Certificação e Serviço de Quarto, que define as qualificações e os padrões de serviço de quarto dos marítimos.
isps-code: Código Internacional para a Proteção de Navios e Instalações Portuárias, que define três níveis de proteção e exige planos e oficiais de proteção.
official-log-book: Diário oficial de bordo. Registro legal exigido pelo Estado de bandeira, que inclui exercícios, inspeções, trocas de tripulação, acidentes, nascimentos e óbitos.
gmdss: Sistema Marítimo Global de Socorro e Segurança. Recursos de rádio e satélite para dar o alarme e receber informações de segurança em qualquer lugar do mar.
sea-area-a1: Área marítima A1. Área ao alcance de pelo menos uma estação costeira VHF que mantém escuta contínua de alertas DSC.
digital-selective-calling: Chamada seletiva digital. Sistema de rádio que envia um breve alerta ou chamada digital, com a identidade da embarcação, a uma estação ou a todas.
mmsi: Identidade do Serviço Móvel Marítimo. Número de nove dígitos que identifica uma embarcação ou estação costeira no DSC e no AIS.
mayday: Sinal falado de socorro, usado quando uma embarcação ou pessoa está em perigo grave e iminente e precisa de ajuda imediata.
mayday-relay: Retransmissão de socorro. Mensagem de socorro que uma estação envia em nome de outra embarcação ou pessoa em perigo.
pan-pan: Sinal falado de urgência, para uma mensagem muito urgente sobre a segurança de uma embarcação ou pessoa que ainda não é caso de socorro.
securite: Sinal falado de segurança, que antecede um aviso importante sobre a navegação ou o tempo.
seelonce-mayday: Ordem falada que impõe silêncio rádio em um canal enquanto há tráfego de socorro.
epirb: Radiobaliza Indicadora de Posição em Emergência. Baliza flutuante que envia por satélite, em 406 MHz, um alerta de socorro e a identidade da embarcação.
sart: Transponder de Busca e Salvamento. Aparelho que guia o resgate até os sobreviventes, mostrando uma linha de doze pontos em um radar de banda X.
navtex: Sistema que recebe automaticamente, em texto, avisos de navegação e previsões do tempo em águas costeiras, em inglês em 518 kHz.
maritime-safety-information: Informações de segurança marítima. Avisos de navegação, avisos de mau tempo, previsões e outras mensagens urgentes de segurança transmitidas às embarcações.
smcp: Frases Padronizadas de Comunicação Marítima. Frases simples e fixas da IMO, em inglês, para falar com clareza entre embarcações, com a terra e a bordo.
simplex: Operação de rádio em uma única frequência, em que duas estações precisam se revezar para falar.
international-code-of-signals: Código Internacional de Sinais. Sistema de letras e números, enviados por bandeira, luz, som ou rádio, que tem o mesmo significado em todos os idiomas.
flag-hoist: Içada. Uma ou mais bandeiras de sinais içadas juntas na mesma adriça e lidas de cima para baixo.
answering-pennant: Galhardete de reconhecimento. Listrado de encarnado e branco, é içado a meio quando um sinal é visto e atopetado quando é entendido.
substitute: Substituta. Bandeira triangular que repete outra anterior na mesma içada, de modo que um só jogo de bandeiras seja suficiente.
ensign: Pavilhão. Bandeira que indica a nacionalidade da embarcação, normalmente içada na popa ou perto dela.
courtesy-flag: Bandeira de cortesia. Bandeira marítima do país visitado, içada a boreste do mastro em sinal de respeito.
morse-code: Código Morse. Forma de transmitir letras e números com pontos e traços, por luz ou por som.
rocket-parachute-flare: Foguete com paraquedas. Foguete de socorro que sobe a pelo menos 300 metros e solta um facho vermelho, que queima por pelo menos 40 segundos.
hand-flare: Facho manual. Pirotécnico vermelho de socorro, segurado na mão, que queima por pelo menos um minuto e mostra ao resgate sua posição exata.
iamsar: Manual Internacional Aeronáutico e Marítimo de Busca e Salvamento. O Volume III é levado a bordo e orienta as embarcações que prestam ajuda ou precisam dela.
rescue-coordination-centre: Centro de coordenação de salvamento. Centro em terra que organiza e dirige as operações de busca e salvamento na sua região.
on-scene-coordinator: Coordenador na cena de ação. Pessoa, muitas vezes o comandante de uma embarcação, designada para coordenar as unidades de busca no local da emergência.
search-datum: Datum da busca. Posição mais provável das pessoas ou da embarcação procuradas, considerando a deriva. Os padrões de busca se baseiam nele.
expanding-square-search: Busca em quadrado crescente. Feita por uma só embarcação, que parte do datum e se afasta em espiral quadrada, com pernadas cada vez mais longas.
sector-search: Busca por setores. Busca em uma área pequena, com pernadas que cruzam o datum como raios de uma roda e todas as guinadas de 120 graus para boreste.
hi-line: Cabo-guia. Cabo leve, com peso na ponta, arriado de um helicóptero para a tripulação guiar o cabo do guincho. Nunca deve ser amarrado a bordo.
