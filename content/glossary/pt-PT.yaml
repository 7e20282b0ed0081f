chart-datum: Zero hidrográfico. Nível a que se referem as sondas e as alturas a descoberto indicadas na carta. Nas cartas do Almirantado, fica geralmente perto da baixa-mar astronómica mínima.
drying-height: Sonda negativa. Altura acima do zero hidrográfico de uma zona que cobre e descobre com a maré. Vem sublinhada na carta.
lowest-astronomical-tide: Baixa-mar astronómica mínima. O nível mais baixo que se prevê que a maré atinja em condições meteorológicas médias, quaisquer que sejam as posições do Sol e da Lua.
spring-tide: Maré viva. Maré de grande amplitude e correntes fortes, que ocorre um ou dois dias após a lua nova e a lua cheia.
neap-tide: Maré morta. Maré de pequena amplitude e correntes fracas, que ocorre pouco depois dos quartos crescente e minguante.
tidal-stream: Corrente de maré. Deslocação horizontal da água provocada pela maré. Define-se pela direção para onde corre e pela sua velocidade.
set: Direção da corrente. Direção para onde corre uma corrente marítima ou de maré, expressa em graus verdadeiros.
leeway: Abatimento. Ângulo entre a proa do navio e o seu caminho na água, provocado pelo vento que o empurra lateralmente.
dead-reckoning: Ponto carteado. Posição calculada a partir da proa e da distância percorrida desde o último ponto marcado, sem contar com a maré nem com o abatimento.
estimated-position: Ponto estimado. Ponto carteado corrigido do abatimento e do efeito da corrente marítima ou de maré.
running-fix: Marcar, navegar e tornar a marcar. Ponto obtido com duas linhas de posição tiradas a horas diferentes, transportando a primeira segundo o caminho do navio.
cocked-hat: Triângulo de erro. Pequeno triângulo que se forma quando três linhas de posição não se cruzam num ponto. Se for grande, denuncia um erro.
transit: Enfiamento. Dois objetos fixos, assinalados na carta, vistos na mesma linha. Dá uma linha de posição rigorosa e permite verificar a agulha.
clearing-bearing: Azimute de resguardo. Azimute limite, planeado, a um objeto assinalado na carta. Enquanto se mantiver do lado seguro, o navio passa safo de um perigo.
variation: Declinação magnética. Ângulo entre o norte verdadeiro e o norte magnético num local. Vem indicada na carta e varia lentamente com o tempo.
deviation: Desvio. Ângulo entre o norte magnético e o norte da agulha, provocado pelo magnetismo do próprio navio. Varia com a proa.
course-to-steer: Proa a governar. A que permite seguir a derrota planeada, depois de compensados a corrente de maré, a corrente marítima e o abatimento.
nautical-mile: Milha náutica. Unidade de distância no mar, igual a 1852 metros, ou quase exatamente um minuto de latitude.
rhumb-line: Loxodromia. Linha que corta todos os meridianos segundo o mesmo ângulo. Numa carta de Mercator, é uma reta.
great-circle: Círculo máximo. Círculo na Terra cujo centro coincide com o centro da Terra. O seu arco, a ortodromia, é o caminho mais curto entre dois lugares.
passage-plan: 'Plano de viagem. Plano de cais a cais, preparado e seguido em quatro fases: avaliação, planeamento, execução e monitorização.'
under-keel-clearance: Resguardo ao fundo. Altura de água entre o ponto mais baixo do navio e o fundo do mar.
air-draught: Calado aéreo. Altura desde a linha de água até ao ponto mais alto do navio, que determina se pode passar por baixo de uma ponte ou de um cabo.
parallel-indexing: Paralelas indexadas. Método de controlar a derrota por radar, mantendo o eco de um alvo fixo sobre uma linha paralela à derrota planeada.
notices-to-mariners: Avisos aos Navegantes. Avisos oficiais, publicados semanalmente, com as correções necessárias para manter as cartas e as publicações náuticas em dia.
ecdis: Sistema de informação e visualização de cartas eletrónicas. Equipamento aprovado que apresenta cartas eletrónicas oficiais com a posição do navio e pode substituir as cartas em papel.
enc: Carta eletrónica de navegação. Carta vetorial oficial para o ECDIS, cujos objetos podem ser consultados e acionar alarmes.
safety-contour: Batimétrica de segurança. Linha de profundidade que o navegador escolhe no ECDIS para separar as águas seguras das perigosas e acionar alarmes.
gnss: Sistema global de navegação por satélite. Qualquer sistema de satélites que dá a posição em todo o mundo, como o GPS ou o Galileo.
arpa: Sistema de seguimento automático por radar. Função do radar que segue os alvos e lhes calcula o rumo, a velocidade e o ponto de máxima aproximação.
index-error: Erro de índice. Erro do sextante quando os dois espelhos não ficam paralelos com a alidade a zero. Aplica-se a todas as leituras.
colregs: Regulamento Internacional para Evitar Abalroamentos no Mar (RIEAM). As regras de manobra, faróis, balões e sinais que todos os navios cumprem.
power-driven-vessel: Navio de propulsão mecânica. Qualquer navio movido por máquina. Um veleiro passa a sê-lo sempre que o motor o esteja a propulsionar.
sailing-vessel: Navio à vela. O que navega à vela sem utilizar o motor, caso o tenha, para a propulsão.
underway: A navegar. Que não está fundeado, amarrado a terra nem encalhado. Um navio à deriva também está a navegar.
making-way: Com seguimento. A deslocar-se em relação à água, em vez de parado. Um navio pode estar a navegar sem ter seguimento.
not-under-command: Desgovernado. Incapaz de manobrar como as Regras exigem devido a uma circunstância excecional, como uma avaria na máquina ou no leme, e, por isso, de se afastar.
restricted-in-her-ability-to-manoeuvre: Com capacidade de manobra reduzida. Incapaz de se afastar do caminho de outro navio porque a natureza do seu trabalho, como dragar ou lançar cabos, lhe limita a manobra.
constrained-by-her-draught: Condicionado pelo seu calado. Navio de propulsão mecânica que mal pode alterar o rumo, devido à relação entre o seu calado e a profundidade e largura das águas navegáveis.
engaged-in-fishing: Em faina de pesca. A pescar com redes, linhas, arrasto ou outras artes que reduzam a capacidade de manobra. A pesca ao corrico não conta.
give-way-vessel: Navio sem prioridade. O que tem de se afastar do caminho de outro, manobrando com antecedência e de forma franca.
stand-on-vessel: Navio com prioridade. O que começa por manter o rumo e a velocidade enquanto o outro se afasta. Pode manobrar e, em último caso, tem de o fazer.
risk-of-collision: Risco de abalroamento. Perigo de dois navios colidirem. Existe se o azimute de um navio que se aproxima quase não variar, ou em caso de dúvida.
close-quarters-situation: Situação de aproximação excessiva. Aproximação tal que resta pouco espaço ou tempo para evitar o abalroamento. As Regras não fixam qualquer distância.
safe-speed: Velocidade de segurança. A que permite ao navio manobrar devidamente para evitar um abalroamento e parar numa distância adequada às condições.
look-out: Vigia. Vigilância permanente, visual, auditiva e por todos os meios disponíveis, para avaliar a situação e o risco de abalroamento.
restricted-visibility: Visibilidade reduzida. Qualquer situação em que o nevoeiro, a neblina, a queda de neve, a chuva forte, uma tempestade de areia ou causa análoga limite o alcance da vista.
in-sight-of-one-another: À vista um do outro. Diz-se de dois navios quando um pode ser observado visualmente a partir do outro. A deteção por radar ou AIS não conta.
overtaking: Alcançar. Aproximar-se de outro navio vindo de mais de 22,5 graus para ré do seu través, de onde à noite só se lhe vê o farol de popa.
head-on-situation: Situação de roda a roda. Dois navios de propulsão mecânica aproximam-se em rumos opostos ou quase opostos, com risco de abalroamento. Ambos têm de guinar para estibordo.
crossing-situation: Situação de rumos cruzados. Dois navios de propulsão mecânica cruzam-se com risco de abalroamento. Afasta-se o que vê o outro por estibordo.
traffic-separation-scheme: Esquema de separação de tráfego. Medida de organização do tráfego que separa os fluxos opostos, atribuindo a cada um o seu corredor de sentido único.
inshore-traffic-zone: Zona de tráfego costeiro. Área entre um esquema de separação de tráfego e a costa, que o tráfego de passagem não deve normalmente utilizar.
not-impede: Não dificultar a passagem. Manobrar a tempo de deixar a outro navio espaço suficiente para passar em segurança, se possível antes de haver risco de abalroamento.
closest-point-of-approach: Ponto de máxima aproximação. A menor distância a que dois navios ficarão se ambos mantiverem o rumo e a velocidade atuais.
aspect: 'Aspeto. A orientação com que se vê outro navio: a marcação do nosso navio, contada a partir da proa dele.'
abaft-the-beam: Para ré do través. Numa direção mais a ré do que a perpendicular à linha proa-popa do navio.
masthead-light: Farol de mastro. Luz branca sobre a mediania, visível num arco de 225 graus, desde a proa até 22,5 graus para ré do través de cada bordo.
sidelight: Farol de borda. Luz verde a estibordo ou vermelha a bombordo, visível num arco de 112,5 graus, desde a proa até para ré do través.
sternlight: Farol de popa. Luz branca à popa, visível num arco de 135 graus, isto é, 67,5 graus para cada bordo a partir da popa.
towing-light: Farol de reboque. Luz amarela com o mesmo arco do farol de popa, mostrada por cima deste pelo navio que está a rebocar pela popa.
all-round-light: Farol visível em todo o horizonte. Luz que se vê sem interrupção nos 360 graus do horizonte.
anchor-light: Farol de navio fundeado. Luz branca visível em todo o horizonte. Um navio com 50 metros ou mais mostra duas, ficando a de vante mais alta.
day-shape: Balão. Esfera, cone, cilindro ou bicone de cor preta que um navio mostra de dia para indicar aos outros o que está a fazer.
short-blast: Som curto. Som de apito com cerca de um segundo, utilizado nos sinais de manobra, de aviso e de nevoeiro.
prolonged-blast: Som prolongado. Som de apito de quatro a seis segundos, utilizado com nevoeiro, em curvas sem visibilidade e nos sinais de ultrapassagem.
fog-signal: Sinal de nevoeiro. Sinal sonoro que um navio emite a intervalos fixos numa zona de visibilidade reduzida ou perto dela, para assinalar a sua presença e o que está a fazer.
length-of-tow: Comprimento do reboque. Distância entre a popa do rebocador e o extremo de ré do rebocado. Os faróis e os balões mudam quando ultrapassa os 200 metros.
composite-unit: Unidade composta. Um navio que empurra e o navio empurrado, ligados de forma tão rígida que contam como um só navio de propulsão mecânica.
trawling: Pesca de arrasto. A que se faz rebocando uma rede ou outra arte dentro de água. Um arrastão mostra um farol verde por cima de um branco, visíveis em todo o horizonte.
iala: Organização internacional das ajudas à navegação marítima (AISM). O seu sistema de balizagem divide o mundo na Região A e na Região B.
lateral-mark: Marca lateral. Marca vermelha ou verde num dos lados de um canal. À entrada do porto, a vermelha fica por bombordo na Região A e por estibordo na Região B.
cardinal-mark: Marca cardeal. Marca preta e amarela designada por norte, leste, sul ou oeste. As águas seguras ficam do lado que lhe dá o nome.
isolated-danger-mark: Marca de perigo isolado. Marca preta com faixas vermelhas e duas esferas pretas, colocada sobre um pequeno perigo rodeado de águas navegáveis.
safe-water-mark: Marca de águas limpas. Marca com riscas verticais vermelhas e brancas, rodeada de águas navegáveis, muitas vezes à entrada de um canal.
special-mark: Marca especial. Marca amarela que assinala uma zona ou um elemento especial, como um cabo, uma aquicultura ou uma zona de esqui aquático.
preferred-channel-mark: Marca de canal principal. Marca lateral com uma faixa da outra cor, colocada onde um canal se divide para indicar a via principal.
emergency-wreck-buoy: Boia de emergência para naufrágios. Boia com riscas verticais azuis e amarelas e luz alternada azul e amarela, fundeada por pouco tempo sobre um naufrágio recente.
direction-of-buoyage: Sentido convencional da balizagem. O que define os lados de bombordo e de estibordo de um canal, normalmente o de um navio que vem do mar.
topmark: Alvo. Forma no topo de uma boia ou baliza, como um cone, um cilindro ou uma esfera, que identifica a marca de dia.
occulting: De ocultações. Diz-se da luz que se apaga a intervalos regulares e está mais tempo acesa do que apagada.
isophase: Isofásica. Diz-se da luz que está acesa e apagada durante períodos iguais, indicada na carta por Iso.
sector-light: Luz de setores. Luz que mostra cores diferentes em arcos diferentes, para assinalar um canal seguro e os perigos que o ladeiam.
leading-lights: Luzes de enfiamento. Duas luzes, a posterior mais alta, que se veem enfiadas quando o navio segue no caminho seguro.
nominal-range: Alcance nominal. Distância a que se avista uma luz quando a visibilidade meteorológica é de 10 milhas náuticas. É o alcance indicado nas cartas.
dipping-distance: Alcance geográfico. Distância a que uma luz aparece ou desaparece mesmo no horizonte. Depende da altitude da luz e da elevação do observador.
racon: Baliza radar que responde ao impulso do radar de um navio e surge no ecrã como uma letra em Morse, para lá da sua posição.
officer-of-the-watch: Oficial chefe de quarto. Oficial de convés encarregado do quarto de navegação, que representa o comandante e responde pela segurança da navegação durante o quarto.
standing-orders: Ordens permanentes. Instruções escritas e permanentes do comandante sobre a condução dos quartos a bordo, que todos os oficiais de quarto leem e assinam.
night-orders: Ordens para a noite. Instruções escritas do comandante para uma determinada noite ou período, que completam as ordens permanentes.
the-con: A manobra. Controlo do rumo e da velocidade do navio. Cabe a uma só pessoa de cada vez e entrega-se por palavras claras.
bridge-resource-management: Gestão de recursos da ponte. Boa utilização de todas as pessoas, equipamentos e informação da ponte, para que o erro de uma pessoa seja detetado antes de causar danos.
situational-awareness: Consciência situacional. Saber o que se está a passar à volta do navio, perceber o que significa e antever o que se vai passar a seguir.
closed-loop-communication: Comunicação em circuito fechado. Dar uma ordem, ouvi-la repetida e confirmá-la, para que ambas as pessoas saibam que foi compreendida.
error-chain: Cadeia de erros. Sucessão de pequenos erros ou falhas que, em conjunto, conduzem a um acidente. Quebrar um só elo pode evitá-lo.
authority-gradient: Gradiente de autoridade. Diferença de poder entre superiores e subordinados numa equipa. Se for demasiado acentuada, os subordinados calam-se.
bnwas: Sistema de alarme do quarto de navegação na ponte. Equipamento que alerta outras pessoas a bordo se quem está de quarto deixar de responder.
ais: Sistema de identificação automática. Equipamento de VHF que troca automaticamente a identidade, a posição, o rumo e a velocidade com outros navios e estações em terra.
vessel-traffic-service: Serviço de controlo de tráfego marítimo. Serviço em terra que acompanha os navios num porto ou numa zona movimentada e lhes dá informações, conselhos ou instruções.
pilot-card: Ficha do piloto. Resumo das dimensões, do calado, das máquinas e das qualidades de manobra do navio, entregue ao piloto da barra quando embarca.
non-follow-up: Governo direto. Modo em que o leme se move enquanto se aciona um manípulo e fica onde está quando este é largado.
echo-sounder: Sonda acústica. Instrumento que mede a profundidade pelo tempo que um impulso sonoro demora a ir ao fundo e a regressar.
anchor-watch: Quarto de fundeadouro. O que se faz com o navio fundeado para verificar a posição, o tempo, o tráfego próximo e os seus faróis e balões.
isobar: Isóbara. Linha de uma carta meteorológica que une pontos de igual pressão. Quanto mais apertadas as isóbaras, mais forte é o vento.
depression: Depressão. Zona de baixas pressões que traz geralmente nuvens, chuva e ventos fortes. No hemisfério norte, circulam à sua volta no sentido contrário ao dos ponteiros do relógio.
anticyclone: Anticiclone. Zona de altas pressões, geralmente com tempo estável. No hemisfério norte, os ventos circulam à sua volta no sentido dos ponteiros do relógio.
warm-front: Frente quente. Limite onde o ar quente avança e sobe por cima de ar mais frio, trazendo nuvens cada vez mais baixas, chuva contínua e pior visibilidade.
cold-front: Frente fria. Limite onde o ar frio se introduz por baixo de ar mais quente, trazendo chuva forte e borrascas, seguidas de abertas e aguaceiros.
occluded-front: Frente oclusa. A que se forma quando uma frente fria alcança uma frente quente e levanta o ar quente da superfície.
veering: Rondar para a direita. Mudança da direção do vento no sentido dos ponteiros do relógio, por exemplo de sudoeste para noroeste.
backing: Rondar para a esquerda. Mudança da direção do vento no sentido contrário ao dos ponteiros do relógio, por exemplo de oeste para sudoeste.
buys-ballots-law: Lei de Buys Ballot. De costas para o vento, as baixas pressões ficam à esquerda no hemisfério norte e à direita no hemisfério sul.
dew-point: Ponto de orvalho. Temperatura até à qual o ar tem de arrefecer para ficar saturado, começando a formar-se nevoeiro, nuvens ou orvalho.
advection-fog: Nevoeiro de adveção. O que se forma quando ar quente e húmido passa sobre um mar mais frio. Pode durar dias, mesmo com vento fresco.
radiation-fog: Nevoeiro de radiação. O que se forma em terra nas noites limpas e calmas, à medida que o solo arrefece. Pode estender-se aos rios e às águas costeiras.
katabatic-wind: Vento catabático. Vento de ar frio e denso que desce uma encosta, muitas vezes de noite, e pode abater-se de repente sobre um fundeadouro.
sea-breeze: Brisa marítima. Vento diurno que sopra do mar para terra, porque a terra aquece mais depressa do que a água.
squall: Borrasca. Aumento súbito e acentuado do vento que dura pelo menos um minuto, muitas vezes com chuva forte e um salto de direção.
beaufort-scale: Escala de Beaufort. Escala da força do vento, de 0, calma, a 12, furacão, que se pode estimar pelo aspeto do mar.
apparent-wind: Vento aparente. O que se sente num navio em andamento, resultante do vento verdadeiro e do vento criado pelo seu próprio movimento.
fetch: Extensão de mar aberto sobre a qual o vento soprou. Quanto maior for, maiores são as ondas.
swell: Ondulação. Ondas longas e regulares geradas por vento que soprou noutro local ou numa altura anterior.
tropical-revolving-storm: Ciclone tropical. Sistema intenso de baixas pressões que se forma sobre mares tropicais quentes. Aos mais fortes chama-se furacões, tufões ou ciclones.
dangerous-semicircle: 'Semicírculo perigoso. Metade de um ciclone tropical onde os ventos são mais fortes e empurram o navio para a sua trajetória: a da direita, no hemisfério norte.'
synoptic-chart: Carta sinóptica. Carta meteorológica que mostra as isóbaras, os sistemas de pressão e as frentes de uma vasta área num dado instante.
displacement: Deslocamento. Peso total do navio com tudo o que leva, igual ao peso da água que desloca.
deadweight: 'Porte. Peso que o navio transporta, como combustível, água, mantimentos e pessoas: o seu deslocamento menos o deslocamento leve.'
lightship: Deslocamento leve. Peso do navio completo e vazio, sem combustível, água, mantimentos, tripulação nem convidados.
draught: Calado. Distância vertical desde a linha de água até à parte mais baixa da quilha.
freeboard: Bordo livre. Distância vertical desde a linha de água até à borda do convés estanque principal, medida a meio navio.
reserve-buoyancy: Reserva de flutuabilidade. Volume dos espaços estanques acima da linha de água, que mantém o navio a flutuar quando embarca peso ou água.
trim: Caimento. Diferença entre o calado a vante e o calado a ré. Um navio mais mergulhado a ré tem caimento a ré.
centre-of-gravity: Centro de gravidade. Ponto, designado por G, onde todo o peso do navio atua na vertical, de cima para baixo.
centre-of-buoyancy: Centro de carena. Centro do volume imerso do casco, designado por B, onde a impulsão atua na vertical, de baixo para cima.
metacentre: Metacentro. Ponto, designado por M, onde a vertical da impulsão cruza a mediania quando o navio adorna um pequeno ângulo.
metacentric-height: Altura metacêntrica. Distância, designada por GM, do centro de gravidade até ao metacentro, acima dele. Mede a estabilidade a pequenos ângulos de inclinação.
righting-lever: Braço endireitante. Distância horizontal, designada por GZ, entre as verticais do peso e da impulsão num navio adornado. É o que o faz endireitar-se.
free-surface-effect: Efeito de espelho líquido. Perda de estabilidade causada pelo líquido que corre num tanque ou espaço parcialmente cheio quando o navio adorna.
heel: Adornamento. Inclinação lateral provocada por uma força exterior, como o vento, as ondas ou uma guinada apertada.
list: Adornamento permanente. Inclinação constante para um bordo, provocada por pesos a bordo colocados fora da mediania.
angle-of-loll: Ângulo de adornamento por instabilidade. Aquele em que fica em equilíbrio um navio com estabilidade inicial negativa. Pode tombar para o mesmo ângulo no bordo oposto.
stiff-vessel: Navio duro. O que tem grande altura metacêntrica, se endireita depressa e dá um balanço curto e brusco.
tender-vessel: Navio mole. O que tem pequena altura metacêntrica, adorna com facilidade e dá um balanço longo e lento.
angle-of-vanishing-stability: Ângulo de extinção da estabilidade. Ângulo de inclinação em que o braço endireitante se anula. Para lá dele, o navio vira-se.
downflooding: Alagamento por aberturas. Entrada de água no casco por uma abertura que não pode ser fechada de forma estanque à intempérie, quando o navio adorna até a submergir.
watertight: Estanque à água. Capaz de impedir a passagem de água em ambos os sentidos, mesmo sob a pressão de um compartimento alagado.
weathertight: Estanque à intempérie. Que não deixa entrar chuva, surriada nem ondas em qualquer estado do mar, mas não foi feito para ficar debaixo de água.
broaching: Atravessar-se ao mar. Ficar de repente, e sem controlo, de través para as ondas quando se corre com mar grosso pela popa.
length-overall: Comprimento de fora a fora. O maior comprimento do navio, do ponto mais a vante ao ponto mais a ré.
gross-tonnage: Arqueação bruta. Medida do volume total dos espaços fechados de um navio, e não do seu peso. Determina os regulamentos que se lhe aplicam.
load-line: Linha de carga. Marca no costado que indica o calado máximo a que o navio pode legalmente ser carregado.
bulkhead: Antepara. Divisória vertical no interior do navio. Divide-o em compartimentos, reforça-o e pode conter a água ou o fogo.
collision-bulkhead: Antepara de colisão. A antepara estanque e resistente mais próxima da proa, que limita o alagamento se esta sofrer danos.
sheer: Tosado. Curvatura ascendente do convés, de meio navio para a proa e para a popa.
camber: Flecha do vau. Curvatura do convés, que desce da mediania para cada bordo e permite escoar a água.
hogging: Alquebramento. Flexão do casco em que o meio sobe e as extremidades descem, como sobre a crista de uma onda a meio navio.
sagging: Contra-alquebramento. Flexão do casco em que o meio desce e as extremidades sobem, como com a cava de uma onda a meio navio.
racking: Deformação transversal. Distorção lateral da secção do casco, provocada pelo balanço. Resistem-lhe as anteparas e os esquadros entre balizas e vaus.
panting: Movimento do forro do casco para dentro e para fora, junto à proa, provocado pela variação da pressão da água quando o navio arfa.
pounding: Caturrada. Pancada forte da parte de vante do fundo no mar quando o navio arfa.
bilge: Sentina. A parte mais baixa do interior do casco, onde se acumulam a água e o óleo das fugas.
seacock: Válvula de fundo. Montada onde um encanamento atravessa o casco, para se poder fechar a entrada à água do mar.
freeing-port: Porta de mar. Abertura na borda falsa que deixa escoar rapidamente borda fora a água embarcada no convés.
galvanic-corrosion: Corrosão galvânica. Desgaste do menos nobre de dois metais diferentes quando estão em contacto elétrico na água do mar.
sacrificial-anode: Ânodo de sacrifício. Bloco de zinco, alumínio ou magnésio montado para se corroer em vez do casco, dos veios e das hélices.
safe-working-load: Carga máxima de utilização. A maior carga para a qual um equipamento de elevação está certificado em utilização normal.
pivot-point: Ponto giratório. Ponto em torno do qual o navio parece rodar. Situa-se a vante quando segue a vante, e a ré quando segue a ré.
transverse-thrust: Efeito lateral da hélice. Força para o lado produzida pela sua rotação. Com máquina a ré, uma hélice de passo fixo direito leva a popa para bombordo.
turning-circle: Curva de giração. Trajetória que o navio descreve quando se mete o leme a um bordo e aí se mantém.
steerage-way: Seguimento para governar. Velocidade na água suficiente para que o leme controle a proa do navio.
windage: Área exposta ao vento. Superfície do navio acima da água sobre a qual o vento pode fazer força.
squat: Assentamento. Aumento da imersão e alteração do caimento de um navio a navegar em águas pouco profundas. Cresce aproximadamente com o quadrado da velocidade.
bank-effect: Efeito de margem. Tendência, quando se navega junto a uma margem, para a proa ser afastada e a popa ser atraída.
interaction: Interação. Repulsão e atração entre navios que passam muito perto um do outro, provocadas pela pressão da água em redor dos cascos.
scope: Filame. Comprimento de amarra largada, em relação à profundidade.
shackle-of-cable: Quartelada. Comprimento normalizado de amarra, igual a 15 braças, ou seja, cerca de 27,5 metros.
catenary: Catenária. Curva que a amarra ou o cabo de reboque faz ao pender. Amortece os esticões e mantém horizontal a tração sobre o ferro.
windlass: Molinete. Guincho motorizado, no convés de proa, que arria e suspende o ferro e a amarra.
brought-up: A portar pela amarra. Diz-se do navio aguentado pelo ferro, já unhado, depois de a amarra ter tesado e em seguida abrandado.
dragging-anchor: Garrar. Sair da posição por o ferro estar a arrastar pelo fundo em vez de aguentar.
swinging-circle: Círculo de giração no fundeadouro. Área que um navio fundeado pode varrer. O raio é o comprimento da amarra largada mais o do próprio navio.
spring-line: Regeira ou espringue. Cabo de amarração passado ao longo do costado, que impede o navio atracado de se deslocar para vante ou para ré.
mediterranean-moor: Amarração à mediterrânica. Atracação de popa ao cais, com a proa aguentada por ferros ou por um cabo de poita.
snap-back: Chicotada. Recuo violento de um cabo que rebenta sob tensão. Pode matar quem estiver na sua trajetória.
bight: Seio. Volta ou curva folgada de um cabo. Nunca se ponha dentro de um, porque pode tesar sem aviso.
pilot-ladder: Escada de piloto. Escada de quebra-costas com degraus rígidos e travessas, construída e aparelhada segundo normas internacionais para o piloto embarcar em segurança.
tender: Embarcação auxiliar. Pequeno barco que um iate transporta ou reboca, utilizado para levar pessoas e mantimentos e para desportos náuticos.
kill-cord: Cordão corta-circuito. Liga o condutor a um interruptor que para o motor se ele for projetado para longe dos comandos.
personal-watercraft: Mota de água. Pequena embarcação movida a jato de água, em que o condutor vai sentado ou de pé em cima dela, e não no interior.
rib: Semirrígido. Barco aberto e rápido, com casco rígido e flutuadores insufláveis ao longo dos bordos.
davit: Turco. Grua ou braço que leva uma embarcação ou jangada para fora da borda, para a arriar e recolher.
painter: Boça. Cabo fixo à proa de uma embarcação, ou a uma jangada, para a amarrar ou rebocar.
lee: Sotavento ou socairo. Lado abrigado de um navio ou de terra, oposto ao vento. Um iate faz socairo para proteger uma embarcação ao costado.
towing-bridle: Pé de galinha de reboque. Cabo de duas pernadas que reparte o esforço por dois pontos resistentes e ajuda o rebocado a seguir a direito.
passerelle: Prancha de um iate, geralmente estendida da popa para o cais quando está atracado de popa.
passenger: Passageiro. Qualquer pessoa a bordo, exceto o comandante, quem trabalha ao serviço do navio e as crianças com menos de um ano.
decompression-illness: Doença de descompressão. Lesão causada por bolhas de gás que se formam no corpo do mergulhador durante ou após a subida. Requer oxigénio e conselho médico urgente.
thermal-runaway: Fuga térmica. Autoaquecimento descontrolado de uma bateria de iões de lítio, que liberta gás tóxico e inflamável e pode provocar um incêndio ou uma explosão.
solas: Convenção Internacional para a Salvaguarda da Vida Humana no Mar, que estabelece normas mínimas de construção, equipamento e operação dos navios.
yacht-code: Norma de segurança do Red Ensign Group para grandes iates comerciais, aceite como equivalente às convenções redigidas para os navios mercantes.
life-saving-appliances: Meios de salvação. Equipamento destinado a salvar vidas em caso de queda à água ou de abandono do navio, como coletes, boias de salvação e jangadas.
muster-list: Rol de chamada. Quadro que indica os sinais de alarme e diz a cada tripulante para onde ir e o que fazer numa emergência.
muster-station: Ponto de reunião. Local onde a tripulação e os convidados se juntam, e são contados, quando toca o alarme de emergência.
general-emergency-alarm: Alarme geral de emergência. Sete ou mais sons curtos seguidos de um longo, no apito e nas campainhas de alarme, a chamar todos aos pontos de reunião.
liferaft: Jangada salva-vidas. Embarcação de sobrevivência insuflável, com cobertura e palamenta de emergência, que mantém as pessoas fora de água após o abandono do navio.
hydrostatic-release-unit: Libertador hidrostático. Dispositivo que solta automaticamente uma jangada ou radiobaliza por pressão da água, antes de o navio, ao afundar-se, a levar a mais de quatro metros.
weak-link: Elo fraco. Peça que segura a boça da jangada o tempo necessário para a insuflar e depois se parte, para que o navio não a arraste ao afundar-se.
immersion-suit: Fato de imersão. Fato impermeável que cobre todo o corpo, exceto a cara, e atrasa a perda de calor em água fria.
rescue-boat: Embarcação de socorro. Mantida pronta a arriar rapidamente, para recolher pessoas da água e reunir as jangadas.
cold-shock: Choque térmico. Inspiração ofegante, respiração acelerada e esforço cardíaco que surgem nos primeiros minutos após a entrada em água fria.
hypothermia: Hipotermia. Descida perigosa da temperatura central do corpo para menos de 35 °C, que provoca confusão e pode levar à morte.
risk-assessment: Avaliação de riscos. Análise cuidada do que pode causar danos numa tarefa, da respetiva probabilidade e gravidade, e das medidas de controlo.
permit-to-work: Autorização de trabalho. Documento assinado, de validade limitada, que confirma estarem tomadas as precauções antes de se iniciar um trabalho perigoso.
toolbox-talk: Reunião de segurança. Breve conversa imediatamente antes de um trabalho, para que todos os envolvidos percebam a tarefa, os perigos e o seu próprio papel.
enclosed-space: Espaço fechado. Espaço com aberturas limitadas e má ventilação, que não foi concebido para trabalho contínuo. A sua atmosfera pode matar.
coswp: Código de Práticas de Trabalho Seguro para os Marítimos da Marinha Mercante. Orientações oficiais do Reino Unido sobre saúde e segurança a bordo.
fire-tetrahedron: 'Tetraedro do fogo. Os quatro elementos de que o fogo precisa: combustível, calor, oxigénio e reação química em cadeia. Basta retirar um para o apagar.'
flashpoint: Ponto de inflamação. A temperatura mais baixa a que um líquido liberta vapor suficiente para se inflamar por instantes ao aproximar-se uma chama.
boundary-cooling: Arrefecimento de fronteiras. Lançar água sobre o exterior dos pavimentos e das anteparas em redor de um incêndio, para que o calor não alastre aos espaços contíguos.
fire-damper: Registo corta-fogo. Borboleta numa conduta de ventilação que se fecha para cortar o ar e impedir a propagação do fumo e das chamas.
fire-main: Coletor de incêndio. Rede de encanamentos que leva água do mar sob pressão das bombas de incêndio às bocas de incêndio de todo o navio.
fire-control-plan: Plano de combate a incêndios. Desenho de cada pavimento com as divisórias corta-fogo, a deteção, o equipamento de combate, os comandos da ventilação e os caminhos de fuga.
breathing-apparatus: Aparelho respiratório autónomo. Máscara e garrafa de ar comprimido que permitem a uma pessoa com formação trabalhar no meio do fumo ou numa atmosfera perigosa.
eebd: Aparelho respiratório de fuga de emergência. Capuz com pelo menos dez minutos de ar, apenas para fuga e nunca para combater incêndios ou entrar num espaço.
international-shore-connection: União internacional de ligação a terra. Flange normalizada que permite bombear água de terra ou de outro navio para o coletor de incêndio.
quick-closing-valve: Válvula de fecho rápido. Válvula de um tanque de combustível que se pode fechar do exterior do espaço, para cortar o combustível em caso de incêndio.
williamson-turn: 'Manobra de Williamson. Manobra de homem ao mar: leme todo a um bordo e, a 60 graus do rumo, todo ao bordo contrário, para regressar pelo caminho inicial.'
scharnow-turn: 'Manobra de Scharnow. Serve para retomar o caminho à procura de quem caiu há mais tempo: leme todo a um bordo e, a 240 graus do rumo, todo ao bordo contrário.'
blackout: Apagão. Falha total da alimentação elétrica principal, que pode também parar a propulsão, o governo e os equipamentos de navegação.
salvage: Salvação marítima. Auxílio voluntário que livra um navio ou bens de um perigo no mar, e pelo qual quem o presta pode reclamar uma remuneração.
marpol: Convenção Internacional para a Prevenção da Poluição por Navios. Os seus seis anexos abrangem hidrocarbonetos, líquidos nocivos, substâncias embaladas, esgotos sanitários, lixo e atmosfera.
special-area: Área especial. Zona marítima onde a MARPOL impõe limites mais rigorosos às descargas, devido à sua ecologia, às suas águas ou ao seu tráfego.
emission-control-area: Zona de controlo das emissões. Zona marítima com limites mais rigorosos de enxofre, partículas ou óxidos de azoto nos gases de escape dos navios.
nearest-land: Terra mais próxima. Linha de base a partir da qual se mede o mar territorial de um Estado. As distâncias de descarga da MARPOL contam-se a partir dela, nem sempre da costa.
oil-record-book: Livro de Registo de Hidrocarbonetos. Registo oficial das operações do navio com hidrocarbonetos, como o abastecimento, a eliminação de lamas e a descarga de águas das sentinas.
oily-water-separator: Separador de águas oleosas. Equipamento que retira os hidrocarbonetos da água das sentinas, para que nenhuma descarga contenha mais de 15 partes por milhão.
sopep: Plano de emergência de bordo para a poluição por hidrocarbonetos. Plano aprovado que indica à tripulação como controlar e comunicar um derrame.
bunkering: Abastecimento de bancas. Embarque de combustível ou óleo lubrificante, seguindo uma lista de verificação que previne derrames e incêndios.
garbage-record-book: Livro de Registo do Lixo. Registo oficial de todas as descargas, entregas em terra, incinerações ou perdas acidentais de lixo do navio.
sewage: Esgotos sanitários ou águas negras. Águas residuais de sanitas, urinóis e enfermarias, e quaisquer outras misturadas com elas. O Anexo IV da MARPOL regula a sua descarga.
grey-water: Águas cinzentas. Águas residuais de duches, lavatórios, lavandarias e cozinhas. A MARPOL não as regula, mas as regras locais fazem-no muitas vezes.
ballast-water: Água de lastro. A que se embarca para controlar o caimento, o calado ou a estabilidade. Pode transportar espécies nocivas de um mar para outro.
imo: Organização Marítima Internacional (OMI). Agência das Nações Unidas que elabora as convenções sobre segurança, proteção e poluição no mar.
mca: Agência marítima e de guarda costeira do Reino Unido. Autoridade que faz cumprir as normas de segurança marítima, certifica os marítimos e gere a Guarda Costeira.
maib: Organismo do Reino Unido que investiga os acidentes marítimos para melhorar a segurança, e não para apurar culpas.
flag-state: Estado de bandeira. País onde o navio está registado, cujas leis se aplicam a bordo e que emite os seus certificados.
port-state-control: Controlo pelo Estado do porto. Inspeção de navios estrangeiros nos portos de um país, para verificar se cumprem as convenções internacionais. Os navios inseguros podem ser detidos.
classification-society: Sociedade de classificação. Organização independente que estabelece regras técnicas para cascos e máquinas e vistoria os navios de acordo com elas.
merchant-shipping-notice: Aviso do Reino Unido que contém os pormenores técnicos de um regulamento. É de cumprimento obrigatório quando o regulamento remete para ele.
marine-guidance-note: Aviso do Reino Unido com conselhos e recomendações sobre segurança, prevenção da poluição e a forma de cumprir a lei.
ism-code: Código Internacional de Gestão da Segurança, que obriga a companhia a manter um sistema documentado de operação segura e de prevenção da poluição.
safety-management-system: Sistema de gestão da segurança. Políticas e procedimentos documentados de uma companhia para operar os seus navios em segurança, responder a emergências e aprender com os incidentes.
designated-person-ashore: Pessoa designada em terra. Quem assegura a ligação entre a tripulação e a direção de topo da companhia e acompanha a segurança e a prevenção da poluição em cada navio.
document-of-compliance: Documento de Conformidade. Certificado que atesta que uma companhia cumpre o Código ISM. Cada um dos seus navios tem uma cópia a bordo.
non-conformity: Não conformidade. Situação em que há provas objetivas de que um requisito do sistema de gestão da segurança não foi cumprido.
near-miss: Quase acidente. Ocorrência que podia ter causado ferimentos, danos ou poluição, mas não causou. Comunica-se para que outros possam aprender.
mlc: Convenção do Trabalho Marítimo, 2006, que estabelece os direitos mínimos dos marítimos em matéria de emprego, descanso, alojamento, saúde e bem-estar.
seafarer-employment-agreement: Contrato de trabalho marítimo. Contrato escrito entre o marítimo e o armador, que abrange a remuneração, as férias, o aviso prévio e o repatriamento.
hours-of-rest: Horas de descanso. Tempo fora de serviço. O mínimo habitual é de 10 horas em qualquer período de 24 horas e de 77 horas em qualquer período de sete dias.
stcw: Convenção internacional sobre Normas de Formação, de Certificação e de Serviço de Quartos, que estabelece as qualificações e as normas de serviço de quartos dos marítimos.
isps-code: Código Internacional para a Proteção dos Navios e das Instalações Portuárias, que estabelece três níveis de proteção e exige planos e oficiais de proteção.
official-log-book: Diário oficial de bordo. Registo legal exigido pelo Estado de bandeira, onde constam, entre outros, exercícios, inspeções, rendições de tripulação, acidentes, nascimentos e óbitos.
gmdss: Sistema Mundial de Socorro e Segurança Marítima. Meios de rádio e de satélite para dar o alarme e receber informação de segurança em qualquer ponto do mar.
sea-area-a1: Área marítima A1. A que está ao alcance de pelo menos uma estação costeira de VHF com escuta permanente de alertas DSC.
digital-selective-calling: Chamada seletiva digital. Sistema de rádio que envia um breve alerta ou chamada digital, com a identidade do navio, para uma estação ou para todas.
mmsi: Identidade do Serviço Móvel Marítimo. Número de nove algarismos que identifica um navio ou uma estação costeira no DSC e no AIS.
mayday: Sinal de socorro em fonia, utilizado quando um navio ou uma pessoa corre perigo grave e iminente e precisa de auxílio imediato.
mayday-relay: Retransmissão de socorro. Mensagem de socorro que uma estação envia em nome de outro navio ou de uma pessoa em perigo.
pan-pan: Sinal de urgência em fonia, para uma mensagem muito urgente sobre a segurança de um navio ou de uma pessoa que ainda não constitui uma situação de socorro.
securite: Sinal de segurança em fonia, que precede um aviso importante à navegação ou meteorológico.
seelonce-mayday: Ordem em fonia que impõe silêncio rádio num canal enquanto decorre tráfego de socorro.
epirb: Radiobaliza de localização de sinistros. Baliza flutuante que envia por satélite, em 406 MHz, um alerta de socorro e a identidade do navio.
sart: Respondedor de busca e salvamento. Dispositivo que guia os meios de socorro até aos sobreviventes, mostrando uma linha de doze pontos num radar de banda X.
navtex: Sistema que recebe automaticamente, em texto, avisos à navegação e previsões meteorológicas em águas costeiras, em inglês em 518 kHz.
maritime-safety-information: Informação de segurança marítima. Avisos à navegação, avisos meteorológicos, previsões e outras mensagens urgentes de segurança difundidas aos navios.
smcp: Frases Normalizadas para as Comunicações Marítimas. Frases simples e fixas da OMI, em inglês, para comunicar com clareza entre navios, com terra e a bordo.
simplex: Comunicação rádio numa só frequência, pelo que duas estações têm de falar à vez.
international-code-of-signals: Código Internacional de Sinais. Sistema de letras e algarismos, transmitidos por bandeiras, luz, som ou rádio, com o mesmo significado em todas as línguas.
flag-hoist: Içada. Uma ou mais bandeiras de sinais içadas em conjunto numa só adriça, que se leem de cima para baixo.
answering-pennant: Galhardete de reconhecimento. Às riscas vermelhas e brancas, iça-se a meia adriça quando se avista um sinal e a tope quando este é compreendido.
substitute: Substituta. Bandeira triangular que repete outra anterior da mesma içada, para que baste um só jogo de bandeiras.
ensign: Pavilhão. Bandeira que indica a nacionalidade do navio, normalmente içada à popa ou perto dela.
courtesy-flag: Bandeira de cortesia. Bandeira marítima do país que se está a visitar, içada a estibordo do mastro em sinal de respeito.
morse-code: Código Morse. Forma de transmitir letras e algarismos por pontos e traços, através de luz ou de som.
rocket-parachute-flare: Foguete com paraquedas. Foguete de socorro que sobe a pelo menos 300 metros e larga um facho vermelho, que arde durante pelo menos 40 segundos.
hand-flare: Facho de mão. Facho vermelho de socorro que se segura na mão, arde durante pelo menos um minuto e indica a sua posição exata aos meios de salvamento.
iamsar: Manual Internacional de Busca e Salvamento Aeronáutico e Marítimo. O Volume III segue a bordo e orienta os navios que prestam auxílio ou dele precisam.
rescue-coordination-centre: Centro de coordenação de busca e salvamento. Centro em terra que organiza e dirige as operações de busca e salvamento na sua região.
on-scene-coordinator: Coordenador no local. Pessoa, muitas vezes o comandante de um navio, nomeada para coordenar as unidades que fazem a busca no local do sinistro.
search-datum: Datum da busca. Posição mais provável das pessoas ou da embarcação procuradas, tendo em conta a deriva. Serve de base aos padrões de busca.
expanding-square-search: Busca em quadrado crescente. A que um só navio faz partindo do datum e afastando-se numa espiral quadrada, com pernadas cada vez mais compridas.
sector-search: Busca por setores. Busca numa pequena área, com pernadas que cruzam o datum como os raios de uma roda, sendo todas as guinadas de 120 graus para estibordo.
hi-line: Cabo-guia. Cabo leve e lastrado, arriado de um helicóptero para a tripulação guiar o cabo do guincho. Nunca se lhe pode dar volta a bordo.
